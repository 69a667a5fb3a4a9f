export { saveFile as openDocument } from "./fileSharing";

export const canEmbedDocument = ({ mimeType }) =>
  mimeType === "application/pdf" && navigator.pdfViewerEnabled;

export function DocumentFrame({ file }) {
  return <iframe title={file.name} src={`${file.uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}
