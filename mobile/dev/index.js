import { registerRootComponent } from "expo";

import App from "../App";
import { registerAdapters } from "../src/adapters/registry";
import { navigationRef } from "../src/navigation/navigationRef";
import { openRoute } from "../src/navigation/openRoute";
import { queryClient } from "../src/store/queryClient";
import { setDeviceLanguage } from "../src/store/settings";

import * as browserAdapters from "./adapters";
import { signInAs } from "./devApi";
import PreviewShell from "./PreviewShell";

const MIN_SHELL_WIDTH = 760;

function resetNavigation() {
  const [{ name }] = navigationRef.getRootState().routes;
  navigationRef.resetRoot({ routes: [{ name }] });
}

const countFetchingQueries = () => queryClient.isFetching();

async function startPreview() {
  registerAdapters(browserAdapters);
  const searchParams = new URLSearchParams(window.location.search);
  if (searchParams.has("login")) {
    await signInAs(searchParams.get("login"));
    window.history.replaceState(null, "", "/");
  }
  // Browser tests and the screenshot script choose the language and open screens directly.
  if (window.OTONARI_LANGUAGE) await setDeviceLanguage(window.OTONARI_LANGUAGE);
  Object.assign(window, { openRoute, resetNavigation, countFetchingQueries });
  const showsShell = searchParams.has("logins") || window.innerWidth >= MIN_SHELL_WIDTH;
  registerRootComponent(showsShell ? PreviewShell : App);
}

startPreview().catch((error) => {
  document.body.textContent = `The preview could not start: ${error.message}`;
  throw error;
});
