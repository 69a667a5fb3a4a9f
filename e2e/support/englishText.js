// Finds text of the English catalogs, the app's and the server's, in what a user of another language is shown.
import escapeRegExp from "lodash/escapeRegExp";
import memoize from "lodash/memoize";

import { readMessages } from "../../mobile/tests/support/locales";

const PLACEHOLDER_PATTERN = /\{\{.+?\}\}/;
// A name, number or date. Lower-case words are excluded, or "{{a}} to {{b}}" would match users' own sentences.
const VALUE_PATTERN = String.raw`(?:(?!\b[a-z]{4,}\b).)+`;

// Staff input in the dev data set that happens to equal a catalog message.
const SEEDED_USER_TEXTS = ["City hall"];

const splitSegments = (text) => text.split(/\n| · /).map((segment) => segment.trim());

const listSegments = (language) => readMessages(language).flatMap(([, message]) => splitSegments(message));

/** Omits what the language's own catalogs spell as English does, such as the app's name. */
const buildEnglishPattern = memoize((language) => {
  const allowedSegments = new Set([...listSegments(language), ...SEEDED_USER_TEXTS]);
  const alternatives = listSegments("en")
    .filter((segment) => !allowedSegments.has(segment))
    .map((segment) => segment.split(PLACEHOLDER_PATTERN))
    .filter((literals) => /[a-z]{2}/i.test(literals.join(" ")))
    .map((literals) => literals.map(escapeRegExp).join(VALUE_PATTERN));
  return new RegExp(`^(?:${alternatives.join("|")})$`);
});

export function findEnglishText(texts, language) {
  return texts.flatMap(splitSegments).filter((segment) => buildEnglishPattern(language).test(segment));
}

/** The rendered text of the app, with its placeholders and screen reader labels. */
export function listDisplayedText({ page }) {
  return page
    .locator("#root, [role=dialog]")
    .evaluateAll((containers) =>
      containers.flatMap((container) => [
        container.innerText,
        ...[...container.querySelectorAll("[aria-label], [placeholder]")].flatMap((element) =>
          [element.ariaLabel, element.placeholder].filter(Boolean),
        ),
      ]),
    );
}
