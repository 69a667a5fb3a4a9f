import escape from "lodash/escape";

import { colors } from "../constants/theme";
import i18n from "../i18n";

import { getJapanToday } from "./dates";
import { formatFullDate } from "./formatDates";

const LETTER_CSS = `
  @page { size: A4; margin: 25mm; }
  body { margin: 0; color: ${colors.text}; background: ${colors.surface}; }
  #letter { font: 16px/1.75 -apple-system, sans-serif; overflow-wrap: anywhere; }
  #letter h1 { font-size: 1.5em; }
  @media screen { #letter { padding: 8px 20px 20px; } }
  @media print { #letter { font-size: 11pt; } }
`;

/** A complete HTML document that loads nothing and runs only scripts with `scriptNonce`. */
export function buildLetterPage({ body, css = "", scriptNonce }) {
  const scriptSource = scriptNonce ? `'nonce-${scriptNonce}'` : "'none'";
  return `<!doctype html>
    <html lang="ja">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <meta http-equiv="Content-Security-Policy"
        content="default-src 'none'; style-src 'unsafe-inline'; script-src ${scriptSource}">
      <title>${escape(i18n.t("jobChange:letter.title"))}</title>
      <style>${LETTER_CSS}${css}</style>
      <body>${body}</body>
    </html>`;
}

export const buildLetterDocument = (letterHtml) =>
  buildLetterPage({ body: `<main id="letter">${letterHtml}</main>` });

export function buildLetterTemplate(worker, author) {
  const values = { name: worker.displayName, employer: worker.employerName ?? author.orgName };
  const renderText = (key) => escape(i18n.t(`jobChangeOffice:letter.template.${key}`, values));
  return [
    `<p style="text-align:right">${escape(formatFullDate(getJapanToday()))}</p>`,
    `<h1 style="text-align:center">${renderText("title")}</h1>`,
    `<p>${renderText("salutation")}</p>`,
    `<p>${renderText("introduction")}</p>`,
    `<ul>${["work", "strengths", "japanese"].map((key) => `<li>${renderText(key)}</li>`).join("")}</ul>`,
    `<p>${renderText("closing")}</p>`,
    `<p style="text-align:right">${escape(author.orgName)}<br>${escape(author.displayName)}</p>`,
  ].join("");
}
