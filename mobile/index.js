import { registerRootComponent } from "expo";

import App from "./App";
import * as deviceAdapters from "./src/adapters/device";
import { registerAdapters } from "./src/adapters/registry";
import { pollInbox } from "./src/store/inboxPolling";

registerAdapters(deviceAdapters);
deviceAdapters.backgroundTask.defineBackgroundTask(pollInbox);
registerRootComponent(App);
