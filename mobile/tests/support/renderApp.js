import { act, render, screen } from "@testing-library/react-native";

import App from "../../App";
import { openRoute } from "../../src/navigation/openRoute";

export const mountApp = () => render(<App />);

/** Mounts the whole app with the stored session, and opens `routeName` if given. */
export async function renderApp(routeName, params) {
  mountApp();
  await screen.findAllByRole("heading");
  if (routeName) await act(async () => openRoute(routeName, params));
}
