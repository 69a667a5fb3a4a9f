import { act, render, screen } from "@testing-library/react-native";

import App from "../../App";
import { openRoute } from "../../src/navigation/openRoute";

/** With fake timers, an animation or a delayed request runs only while the test waits, and so inside act(). */
export function mountApp() {
  jest.useFakeTimers();
  render(<App />);
}

/** Mounts the whole app with the stored session, and opens `routeName` if given. */
export async function renderApp(routeName, params) {
  mountApp();
  await screen.findAllByRole("heading");
  if (routeName) await act(async () => openRoute(routeName, params));
}
