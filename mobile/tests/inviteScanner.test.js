import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Camera } from "expo-camera";

import { mockServer } from "./support/mockServer";
import { renderApp } from "./support/renderApp";

async function openScanner() {
  await renderApp();
  await userEvent.press(screen.getByText("Invite code"));
  await userEvent.press(screen.getByRole("button", { name: "Scan QR code" }));
}

const scanText = async (data) => fireEvent(await screen.findByTestId("camera"), "barcodeScanned", { data });

test("a scanned invite code is submitted", async () => {
  await openScanner();

  await scanText("7K2M-9QXA-4TDE");

  await waitFor(() => expect(mockServer.history.post).toHaveLength(1));
  expect(JSON.parse(mockServer.history.post[0].data)).toMatchObject({ code: "7K2M-9QXA-4TDE" });
});

test("a QR code that is no invite is not sent to the server", async () => {
  await openScanner();

  await scanText("https://example.com/menu");

  expect(screen.getByText("This QR code is not an Otonari invite.")).toBeOnTheScreen();
  expect(mockServer.history.post).toHaveLength(0);
});

test("a denied camera permission offers Settings", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await openScanner();

  expect(await screen.findByRole("button", { name: "Settings" })).toBeOnTheScreen();
});
