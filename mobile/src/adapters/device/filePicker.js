import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";

// A quality below 1 makes Android convert HEIC to JPEG, as the Compatible mode does on iOS.
const buildMediaOptions = ({ allowsVideo, isSquare }) => ({
  mediaTypes: allowsVideo ? ["images", "videos"] : ["images"],
  quality: 0.8,
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  shouldDownloadFromNetwork: true,
  ...(isSquare && { allowsEditing: true, aspect: [1, 1] }),
});

/** The pickers report the original's size, so the size is read from their converted copy. */
function toLocalFile({ uri, name, fileName, mimeType }) {
  const file = new File(uri);
  return { uri, name: name ?? fileName ?? file.name, mimeType: mimeType ?? file.type, size: file.size };
}

const listPickedFiles = (result) => (result.canceled ? [] : result.assets.map(toLocalFile));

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
  return listPickedFiles(await getDocumentAsync({ type: mimeTypes, multiple: isMultiple }));
}
