import { tapAndChooseFile } from "./files";

/** Taps the button named `buttonLabel` and chooses a CSV file that holds `lines`. */
export function chooseRosterFile(phone, lines, buttonLabel = "Choose a file") {
  const file = { name: "外国人名簿.csv", mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) };
  return tapAndChooseFile(phone, buttonLabel, file);
}
