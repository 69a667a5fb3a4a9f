import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { useVideoPlayer } from "expo-video";

import { getAdapters } from "../src/adapters/registry";

import { buildPage, mockServer } from "./support/mockServer";
import { renderApp } from "./support/renderApp";
import { signInAs } from "./support/session";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

async function openViewer(fields) {
  const attachment = { id: "file-1", sizeBytes: 2048, createdAt: "2027-01-05T00:00:00Z", ...fields };
  mockServer.onGet("/attachments/file-1").reply(200, attachment);
  await renderApp("AttachmentViewer", { attachmentId: attachment.id });
  await screen.findByLabelText(attachment.fileName);
}

beforeEach(() => signInAs("worker"));

test("a photo is shared under its Japanese name", async () => {
  await openViewer({ kind: "image", fileName: "給与明細.jpg", contentType: "image/jpeg" });

  fireEvent.press(screen.getByRole("button", { name: "Share" }));

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(decodeURI(shareAsync.mock.lastCall[0])).toMatch(/\/給与明細\.jpg$/);
});

test("a video streams with the session token", async () => {
  await openViewer({ kind: "video", fileName: "Orientation.mp4", contentType: "video/mp4" });

  expect(useVideoPlayer.mock.lastCall[0]).toMatchObject({
    uri: "https://otonari.example.com/attachments/file-1/content",
    headers: { Authorization: "Bearer token-of-worker-1" },
  });
});

test("a denied camera permission offers Settings", async () => {
  jest.spyOn(getAdapters().filePicker, "requestCameraPermission").mockResolvedValue(false);
  mockServer.onGet("/attachments").reply(200, buildPage([]));
  await renderApp("Documents");
  await screen.findByText(/Keep your contract/);

  fireEvent.press(screen.getByRole("button", { name: "Add a file" }));
  fireEvent.press(await screen.findByRole("button", { name: "Take a photo" }));
  fireEvent(screen.UNSAFE_getByProps({ title: "Add a file" }), "dismiss");

  expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});
