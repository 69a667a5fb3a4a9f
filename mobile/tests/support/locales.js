// Reads the locale files and the source code of both the app and the server.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const ROOT_DIRECTORY = path.resolve(__dirname, "../../..");
const OFFICE_FILE_PATTERN = /(Office|_office)\.json$/;

function listFiles(directory, pattern) {
  const absoluteDirectory = path.join(ROOT_DIRECTORY, directory);
  return readdirSync(absoluteDirectory, { recursive: true })
    .filter((name) => pattern.test(name))
    .map((name) => path.join(absoluteDirectory, name));
}

export const readSourceFiles = (directory) =>
  listFiles(directory, /\.(js|py|html)$/).map((file) => readFileSync(file, "utf8"));

export const readSource = (directory) => readSourceFiles(directory).join("\n");

function flattenMessages(messages, prefix) {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

/**
 * Returns `[key, text]` entries. An app key starts with its namespace, and a server key with "domain:".
 * `isWorkerOnly` omits the files that only staff, supporters and admins read.
 */
export function readMessages(language, { isWorkerOnly } = {}) {
  const readFiles = (directory, getNamespace) =>
    listFiles(`${directory}/${language}`, /\.json$/)
      .filter((file) => !(isWorkerOnly && OFFICE_FILE_PATTERN.test(file)))
      .flatMap((file) => flattenMessages(JSON.parse(readFileSync(file, "utf8")), `${getNamespace(file)}:`));
  return [
    ...readFiles("mobile/src/i18n", (file) => path.basename(file, ".json")),
    ...readFiles("server/otonari/locales", () => "domain"),
  ];
}
