import { readFileSync } from "node:fs";
import path from "node:path";

export const PHOTO = {
  name: "在留カード.png",
  mimeType: "image/png",
  buffer: readFileSync(path.resolve(__dirname, "../../mobile/assets/logo.png")),
};

/** Taps a button that opens the file picker, and picks `file`, a Playwright `{name, mimeType, buffer}`. */
export async function tapAndChooseFile(phone, buttonName, file) {
  const [fileChooser] = await Promise.all([phone.page.waitForEvent("filechooser"), phone.tap(buttonName)]);
  await fileChooser.setFiles(file);
}

export async function addFile(phone, file) {
  await phone.tap("Add a file");
  await tapAndChooseFile(phone, "Choose a file", file);
}

/** Taps a button that saves or shares a file, and returns the file's `name` and `content`. */
export async function tapAndDownload(phone, buttonName) {
  const [download] = await Promise.all([phone.page.waitForEvent("download"), phone.tap(buttonName)]);
  return { name: download.suggestedFilename(), content: readFileSync(await download.path()) };
}
