import { session$ } from "../store/session";

import { navigationRef } from "./navigationRef";
import { getRoleRoutes } from "./roleRoutes";

/** Opens a tab or a stack screen from anywhere, also from outside a screen. */
export function openRoute(name, params) {
  const { tabRoutes } = getRoleRoutes(session$.user.peek()?.role);
  if (tabRoutes.some((route) => route.name === name)) {
    navigationRef.navigate("Main", { screen: "Tabs", params: { screen: name, params } }, { pop: true });
  } else {
    navigationRef.navigate(name, params);
  }
}
