import { AppState, PermissionsAndroid, Platform } from "react-native";
import BackgroundService from "react-native-background-actions";
import InCallManager from "react-native-incall-manager";

import { enterCallMode, exitCallMode } from "../src/adapters/device/callMode";

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("denied");
  AppState.currentState = "active";
});

test("an Android call runs a microphone foreground service", async () => {
  await enterCallMode();

  expect(BackgroundService.start.mock.lastCall[1]).toMatchObject({ foregroundServiceType: ["microphone"] });
});

test("ending an Android call stops the service", async () => {
  await enterCallMode();

  await exitCallMode();

  expect(BackgroundService.stop).toHaveBeenCalled();
});

test("an Android call requests access to Bluetooth headsets", async () => {
  await enterCallMode();

  expect(PermissionsAndroid.request).toHaveBeenCalledWith("android.permission.BLUETOOTH_CONNECT");
});

test("a call that ends during the permission prompt starts no audio session", async () => {
  await Promise.all([enterCallMode(), exitCallMode()]);

  expect(InCallManager.start).not.toHaveBeenCalled();
});

test("the service is not started from the background", async () => {
  AppState.currentState = "background";

  await enterCallMode();

  expect(BackgroundService.start).not.toHaveBeenCalled();
});

test("an iOS call runs no service", async () => {
  jest.replaceProperty(Platform, "OS", "ios");

  await enterCallMode();

  expect(BackgroundService.start).not.toHaveBeenCalled();
});
