import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

const JPEG_QUALITY = 0.8;
// Phones store photos in these formats, which the server rejects.
const CONVERTED_MIME_TYPES = ["image/heic", "image/heif", "image/avif", "image/tiff"];

const buildMediaOptions = ({ allowsVideo, isSquare }) => ({
  mediaTypes: allowsVideo ? ["images", "videos"] : ["images"],
  quality: JPEG_QUALITY,
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  shouldDownloadFromNetwork: true,
  ...(isSquare && { allowsEditing: true, aspect: [1, 1] }),
});

async function convertToJpeg({ uri, name }) {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return toLocalFile({ uri: jpeg.uri, name: name.replace(/(\.\w+)?$/, ".jpg"), mimeType: "image/jpeg" });
}

/** The pickers report the original's size, so the size is read from their converted copy. */
function toLocalFile({ uri, name, fileName, mimeType }) {
  const file = new File(uri);
  return { uri, name: name ?? fileName ?? file.name, mimeType: mimeType ?? file.type, size: file.size };
}

async function listPickedFiles(result) {
  const files = [];
  // One at a time, because a decoded photo can take 200 MB of memory.
  for (const file of result.canceled ? [] : result.assets.map(toLocalFile)) {
    files.push(CONVERTED_MIME_TYPES.includes(file.mimeType) ? await convertToJpeg(file) : file);
  }
  return files;
}

export const requestCameraPermission = async () =>
  (await ImagePicker.requestCameraPermissionsAsync()).granted;

export async function capturePhoto({ isSquare }) {
  return listPickedFiles(await ImagePicker.launchCameraAsync(buildMediaOptions({ isSquare })));
}

/** Opens the system photo picker, which needs no permission. */
export async function pickMedia({ isMultiple = false, ...options }) {
  const pickerOptions = { ...buildMediaOptions(options), allowsMultipleSelection: isMultiple };
  return listPickedFiles(await ImagePicker.launchImageLibraryAsync(pickerOptions));
}

export async function pickDocuments({ mimeTypes, isMultiple = false }) {
  const type = mimeTypes.includes("image/jpeg") ? [...mimeTypes, ...CONVERTED_MIME_TYPES] : mimeTypes;
  return listPickedFiles(await getDocumentAsync({ type, multiple: isMultiple }));
}
