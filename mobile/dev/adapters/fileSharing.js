export async function saveFile({ uri, name }) {
  Object.assign(document.createElement("a"), { href: uri, download: name }).click();
  return true;
}

/** A desktop browser has no share sheet for files, so the file is downloaded. */
export const shareFile = saveFile;
