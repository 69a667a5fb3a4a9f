/** Taps the button named `buttonLabel` and chooses a CSV file that holds `lines`. */
export async function chooseRosterFile(phone, lines, buttonLabel = "Choose a file") {
  const fileChooser = phone.page.waitForEvent("filechooser");
  await phone.tap(buttonLabel);
  await (
    await fileChooser
  ).setFiles({ name: "外国人名簿.csv", mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) });
}
