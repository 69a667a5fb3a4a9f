import difference from "lodash/difference";
import escapeRegExp from "lodash/escapeRegExp";
import uniq from "lodash/uniq";

import { INTERFACE_LANGUAGES } from "../src/i18n/languages";

import { readMessages, readSource } from "./support/locales";

const OFFICE_LANGUAGES = ["en", "ja"];
const PLURAL_SUFFIX = /_(one|other)$/;

const APP_SOURCE = readSource("mobile/src");
const SERVER_SOURCE = readSource("server/otonari");
const ENGLISH_MESSAGES = new Map(readMessages("en"));

const listMatches = (text, pattern) => uniq([...text.matchAll(pattern)].map((match) => match[1]));
const listKeys = (messages) => [...messages].map(([key]) => key);
const isPluralKey = (key) =>
  PLURAL_SUFFIX.test(key) && ENGLISH_MESSAGES.has(key.replace(PLURAL_SUFFIX, "_one"));
const getBaseKey = (key) => (isPluralKey(key) ? key.replace(PLURAL_SUFFIX, "") : key);
const listPlaceholders = (text) =>
  listMatches(text, /\{\{(.+?)\}\}/g)
    .sort()
    .join();

const ENGLISH_KEYS = uniq(listKeys(ENGLISH_MESSAGES).map(getBaseKey));
const NAMESPACES = uniq(ENGLISH_KEYS.map((key) => key.split(":")[0]));

/** Matches the keys that a string in the source can name, where `interpolation` stands for any value. */
function buildKeyPattern(reference, interpolation) {
  return new RegExp(`^${reference.split(interpolation).map(escapeRegExp).join(".+")}($|\\.)`);
}

const APP_KEY_PATTERNS = listMatches(
  APP_SOURCE,
  new RegExp(`["\`]((?:${NAMESPACES.join("|")}):(?:\\$\\{.*?\\}|[\\w.-])+)`, "g"),
).map((reference) => buildKeyPattern(reference, /\$\{.*?\}/));

describe.each(INTERFACE_LANGUAGES)("%s", (language) => {
  const messages = readMessages(language);

  test("has exactly the keys and plural forms that it needs", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const englishKeys = listKeys(readMessages("en", { isWorkerOnly: !OFFICE_LANGUAGES.includes(language) }));
    const expectedKeys = englishKeys.flatMap((key) =>
      isPluralKey(key) ? pluralCategories.map((category) => `${getBaseKey(key)}_${category}`) : key,
    );

    expect(difference(expectedKeys, listKeys(messages))).toEqual([]);
    expect(difference(listKeys(messages), expectedKeys)).toEqual([]);
  });

  test("defines each key once", () => {
    expect(listKeys(messages).filter((key, index, keys) => keys.indexOf(key) !== index)).toEqual([]);
  });

  test("keeps the placeholders of the English text", () => {
    const changedMessages = messages.filter(
      ([key, text]) => listPlaceholders(text) !== listPlaceholders(ENGLISH_MESSAGES.get(key) ?? text),
    );

    expect(changedMessages).toEqual([]);
  });
});

test("every key that the app names exists", () => {
  expect(APP_KEY_PATTERNS.filter((pattern) => !ENGLISH_KEYS.some((key) => pattern.test(key)))).toEqual([]);
});

test("every error code that the server raises has a message", () => {
  const errorKeys = listMatches(SERVER_SOURCE, /(?<!Pydantic\w+)Error\(\s*"(\w+)"/g).map(
    (code) => `domain:errors.${code}`,
  );

  expect(difference(errorKeys, ENGLISH_KEYS)).toEqual([]);
});

test("every key is used", () => {
  // The server names an error or a notification without its section.
  const serverPatterns = listMatches(SERVER_SOURCE, /["']([a-z](?:\{.*?\}|[\w.]){3,})["']/g).flatMap(
    (reference) =>
      ["", "errors.", "notifications."].map((section) =>
        buildKeyPattern(`domain:${section}${reference.replace(/\.$/, "")}`, /\{.*?\}/),
      ),
  );
  const patterns = [...APP_KEY_PATTERNS, ...serverPatterns];

  expect(ENGLISH_KEYS.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});
