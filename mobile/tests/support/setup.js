// Tests run the real device adapters over the native-module mocks in mobile/__mocks__.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanup, configure } from "@testing-library/react-native";
import { Platform, ReactNativeVersion } from "react-native";

import { registerAdapters } from "../../src/adapters/registry";
import { resetAccountState } from "../../src/store/account";
import { connection$ } from "../../src/store/connection";
import { queryClient } from "../../src/store/queryClient";

import { mockServer } from "./mockServer";

process.env.EXPO_PUBLIC_API_URL = "https://otonari.example.com";
configure({ asyncUtilTimeout: 30_000 });
// An infinite gcTime sets no timer, which would keep Jest running.
queryClient.setQueryDefaults([], { gcTime: Infinity });

// The preset reports version 1000, for which React Navigation falls back to the deprecated InteractionManager.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

// react-native-toast-notifications renders the deprecated SafeAreaView, whose first access logs a warning.
const warnSpy = jest.spyOn(console, "warn").mockImplementation();
Reflect.get(require("react-native"), "SafeAreaView");
warnSpy.mockRestore();

// Each adapter loads on first use, as it does under Metro's inline requires.
registerAdapters(new Proxy({}, { get: (_target, name) => require(`../../src/adapters/device/${name}`) }));

afterEach(async () => {
  cleanup();
  await resetAccountState();
  await AsyncStorage.clear();
  mockServer.reset();
  connection$.set({ hasNetwork: true, isServerReachable: true });
  jest.useRealTimers();
});
