import { focusManager } from "@tanstack/react-query";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import InCallManager from "react-native-incall-manager";
import { mediaDevices, permissions, RTCPeerConnection } from "react-native-webrtc";
import { io } from "socket.io-client";

import { mockServer } from "./support/mockServer";
import { renderApp } from "./support/renderApp";
import { signInAs } from "./support/session";

const LINK = { token: "join-token", expiresAt: "2100-01-01T00:00:00Z", streamUrl: "/stream", iceServers: [] };

let socket;

/** Makes the server acknowledge with a room that `remoteCount` people joined before the user. */
function setPresence(remoteCount) {
  const participants = Array.from({ length: remoteCount + 1 }, (_, index) => ({
    id: `participant-${index}`,
    displayName: `Person ${index}`,
    isMicrophoneOn: true,
    isCameraOn: true,
  }));
  socket.emitWithAck.mockResolvedValue({ data: { participantId: participants.at(-1).id, participants } });
}

const emitRoomChanged = () => act(async () => socket.onAny.mock.lastCall[0]("room:changed"));

const openRoom = () => renderApp("Room", { roomId: "room-1", title: "Guidance" });

/** Returns the local stream. */
async function joinRoom() {
  await openRoom();
  await screen.findByText("2 people");
  return mediaDevices.getUserMedia.mock.results[0].value;
}

const pressButton = (name) => userEvent.press(screen.getByRole("button", { name }));

beforeEach(async () => {
  jest.clearAllMocks();
  socket = { ...io(), connected: true, timeout: () => socket, emitWithAck: jest.fn() };
  io.mockReturnValueOnce(socket);
  setPresence(1);
  mockServer.onPost("/rooms/room-1/join").reply(200, LINK);
  await signInAs("worker");
});

afterEach(() => act(async () => focusManager.setFocused(undefined)));

test("a call uses the loudspeaker", async () => {
  await joinRoom();

  expect(InCallManager.start).toHaveBeenCalledWith({ media: "video" });
});

test("leaving releases the native stream", async () => {
  const stream = await joinRoom();

  await pressButton("Leave");

  await waitFor(() => expect(stream.release).toHaveBeenCalledTimes(1));
});

test("a denied microphone offers the phone's Settings", async () => {
  permissions.request.mockResolvedValueOnce(false);
  await openRoom();

  await userEvent.press(await screen.findByRole("button", { name: "Open Settings" }));

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("an unreachable server shows Needs connection without opening the camera", async () => {
  mockServer.onPost("/rooms/room-1/join").networkError();

  await openRoom();

  expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
  expect(mediaDevices.getUserMedia).not.toHaveBeenCalled();
});

test("a rejected heartbeat ends the call and releases the stream", async () => {
  const stream = await joinRoom();
  socket.emitWithAck.mockResolvedValueOnce({ error: { code: "not_found", message: "No access" } });

  await emitRoomChanged();

  expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
  expect(stream.release).toHaveBeenCalled();
});

test("a lost socket shows a notice and keeps the peer connection", async () => {
  await joinRoom();
  socket.connected = false;

  await pressButton("Mute");

  expect(await screen.findByText("Needs connection. Trying again…")).toBeOnTheScreen();
  expect(RTCPeerConnection.mock.results[0].value.close).not.toHaveBeenCalled();
});

test("a failed peer connection is replaced", async () => {
  await joinRoom();
  RTCPeerConnection.mock.results[0].value.connectionState = "failed";

  await emitRoomChanged();

  expect(RTCPeerConnection).toHaveBeenCalledTimes(2);
});

test.each([
  [6, true],
  [7, false],
])("with %i participants the camera track has enabled=%s", async (participantCount, isEnabled) => {
  const stream = await joinRoom();
  setPresence(participantCount - 1);

  await emitRoomChanged();

  await screen.findByText(`${participantCount} people`);
  expect(stream.getVideoTracks()[0].enabled).toBe(isEnabled);
});

test("in the background the camera is reported as off", async () => {
  await joinRoom();

  await act(async () => focusManager.setFocused(false));

  expect(socket.emitWithAck).toHaveBeenLastCalledWith(
    "room:heartbeat",
    expect.objectContaining({ isCameraOn: false }),
  );
});

test("the camera resumes on return to the foreground", async () => {
  const stream = await joinRoom();
  await act(async () => focusManager.setFocused(false));

  await act(async () => focusManager.setFocused(true));

  expect(stream.getVideoTracks()[0].enabled).toBe(true);
});

test("Flip selects the rear camera", async () => {
  const stream = await joinRoom();

  await pressButton("Flip");

  expect(stream.getVideoTracks()[0].getSettings().facingMode).toBe("environment");
});

test("closing the video restarts the audio session and leaves the camera off", async () => {
  await joinRoom();
  await pressButton("Camera off");
  await pressButton("Video");

  await pressButton("Close");

  await screen.findByText("2 people");
  expect(InCallManager.start).toHaveBeenCalledTimes(2);
  expect(screen.getByRole("button", { name: "Camera on" })).toBeOnTheScreen();
});
