// The toolbar is inside the document, so the app never writes to it and cannot interrupt IME composition.
import { randomUUID } from "expo-crypto";
import escape from "lodash/escape";

import { colors, radii } from "../constants/theme";
import i18n from "../i18n";

import { buildLetterPage } from "./referenceLetter";

// Each execCommand name, with the SVG path of its icon.
const TOOLBAR_ICON_PATHS = {
  bold: "M7 12h7a4 4 0 0 1 0 8H7V4h6a4 4 0 0 1 0 8",
  underline: "M7 4v7a5 5 0 0 0 10 0V4M5 20h14",
  insertUnorderedList: "M9 6h11M9 12h11M9 18h11M4 6h.5M4 12h.5M4 18h.5",
  justifyLeft: "M4 6h16M4 12h9M4 18h13",
  justifyCenter: "M4 6h16M8 12h8M6 18h12",
  justifyRight: "M4 6h16M11 12h9M7 18h13",
};

const EDITOR_CSS = `
  html, body { height: 100%; }
  body { display: flex; flex-direction: column; }
  header { display: flex; justify-content: space-evenly; padding: 4px; border-bottom: 1px solid ${colors.border}; }
  button { width: 48px; height: 48px; padding: 12px; border: 0; border-radius: ${radii.tile}px;
    background: none; color: ${colors.textSecondary}; }
  button:active, button[aria-pressed="true"] { background: ${colors.primaryContainer}; color: ${colors.primary}; }
  svg { fill: none; stroke: currentColor; stroke-width: 2.2; stroke-linecap: round; stroke-linejoin: round; }
  main { flex: 1; overflow-y: auto; }
  #letter { min-height: 50vh; outline: 0; }
  #audience { margin: 0 20px 20px; padding: 12px; border-radius: ${radii.control}px;
    font: 13px/1.4 -apple-system, sans-serif; background: ${colors.surfaceMuted}; color: ${colors.textSecondary}; }
`;

// Kept as text, because Hermes does not keep the source of a function.
const EDITOR_SCRIPT = `
  const letter = document.getElementById("letter");
  const buttons = document.querySelectorAll("header button");

  function updateToolbar() {
    buttons.forEach((button) => button.setAttribute("aria-pressed", document.queryCommandState(button.name)));
  }

  buttons.forEach((button) => {
    // Taking the focus would close the keyboard and drop the selection.
    button.addEventListener("mousedown", (event) => event.preventDefault());
    button.addEventListener("click", () => {
      letter.focus();
      document.execCommand(button.name);
      updateToolbar();
    });
  });
  letter.addEventListener("paste", (event) => {
    event.preventDefault();
    document.execCommand("insertText", false, event.clipboardData.getData("text/plain"));
  });
  letter.addEventListener("input", () => window.ReactNativeWebView.postMessage(letter.innerHTML));
  document.addEventListener("selectionchange", updateToolbar);
  document.execCommand("defaultParagraphSeparator", false, "p");
`;

function renderToolbarButton([command, iconPath]) {
  const label = escape(i18n.t(`jobChangeOffice:letter.commands.${command}`));
  return `<button name="${command}" aria-label="${label}" aria-pressed="false">
    <svg viewBox="0 0 24 24" aria-hidden="true"><path d="${iconPath}"/></svg>
  </button>`;
}

/** A rich-text editor of `letterHtml` that posts the new HTML after every change. */
export function buildEditorDocument(letterHtml) {
  const scriptNonce = randomUUID();
  const body = `
    <header>${Object.entries(TOOLBAR_ICON_PATHS).map(renderToolbarButton).join("")}</header>
    <main>
      <div id="letter" contenteditable="true" tabindex="0" role="textbox" aria-multiline="true"
        aria-label="${escape(i18n.t("jobChange:letter.title"))}">${letterHtml}</div>
      <p id="audience">${escape(i18n.t("common:audience.workerAndStaff"))}</p>
    </main>
    <script nonce="${scriptNonce}">${EDITOR_SCRIPT}</script>`;
  return buildLetterPage({ body, css: EDITOR_CSS, scriptNonce });
}
