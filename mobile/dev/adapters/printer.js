import { createLocalFile } from "./fileStore";

export async function printHtml(html) {
  const frame = Object.assign(document.createElement("iframe"), { srcdoc: html, hidden: true });
  frame.sandbox = "allow-same-origin allow-modals";
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.onafterprint = () => frame.remove();
  frame.contentWindow.print();
}

/** A page cannot write a PDF, so the preview returns the HTML that a phone would convert. */
export const createPdf = async ({ html, name }) =>
  createLocalFile(new Blob([html], { type: "text/html" }), `${name}.html`);
