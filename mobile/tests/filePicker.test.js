import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";

import { pickDocuments, pickMedia } from "../src/adapters/device/filePicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));

const HEIC_ASSET = { uri: "file:///cache/original.heic", mimeType: "image/heic" };
const JPEG_FILE = { uri: expect.stringMatching(/\.jpeg$/), name: "IMG_0001.jpg", mimeType: "image/jpeg" };

test("a HEIC photo from the photo picker is converted to JPEG", async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ ...HEIC_ASSET, fileName: "IMG_0001.heic" }] });

  expect(await pickMedia({})).toMatchObject([JPEG_FILE]);
});

test("a HEIC photo from the document picker is converted to JPEG", async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ ...HEIC_ASSET, name: "IMG_0001.HEIC" }] });

  expect(await pickDocuments({ mimeTypes: ["image/jpeg"] })).toMatchObject([JPEG_FILE]);
});

test("the document picker offers HEIC where JPEG is accepted", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true });

  await pickDocuments({ mimeTypes: ["image/jpeg"] });

  expect(getDocumentAsync.mock.lastCall[0].type).toContain("image/heic");
});

test("a PDF is not converted", async () => {
  const asset = { uri: "file:///cache/contract.pdf", name: "contract.pdf", mimeType: "application/pdf" };
  getDocumentAsync.mockResolvedValue({ assets: [asset] });

  expect(await pickDocuments({ mimeTypes: ["application/pdf"] })).toMatchObject([asset]);
});
