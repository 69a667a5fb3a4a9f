import { registerRootComponent } from "expo";

import App from "./App";
import * as deviceAdapters from "./src/adapters/device";
import { registerAdapters } from "./src/adapters/registry";

registerAdapters(deviceAdapters);
registerRootComponent(App);
