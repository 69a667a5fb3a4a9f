import { registerRootComponent } from "expo";

import App from "../App";
import { registerAdapters } from "../src/adapters/registry";
import { openRoute } from "../src/navigation/openRoute";
import { setDeviceLanguage } from "../src/store/settings";
import * as browserAdapters from "./adapters";
import { signInAs } from "./devApi";
import PreviewShell from "./PreviewShell";

const MIN_SHELL_WIDTH = 760;

async function startPreview() {
  registerAdapters(browserAdapters);
  const searchParams = new URLSearchParams(window.location.search);
  if (searchParams.has("login")) {
    await signInAs(searchParams.get("login"));
    window.history.replaceState(null, "", "/");
  }
  // Browser tests and the screenshot script choose the language and open screens directly.
  if (window.OTONARI_LANGUAGE) await setDeviceLanguage(window.OTONARI_LANGUAGE);
  window.openRoute = openRoute;
  const showsShell = searchParams.has("logins") || window.innerWidth >= MIN_SHELL_WIDTH;
  registerRootComponent(showsShell ? PreviewShell : App);
}

startPreview().catch((error) => {
  document.body.textContent = `The preview could not start: ${error.message}`;
  throw error;
});
