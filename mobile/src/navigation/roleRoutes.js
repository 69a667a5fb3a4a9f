import sortBy from "lodash/sortBy";

import * as routesByFeature from "./routes";

/**
 * @typedef {object} RouteDefinition
 * @property {string} name
 * @property {string[]} roles User roles, or "anonymous" for a screen that opens before sign-in.
 * @property {() => import("react").ComponentType} getComponent Loads the screen on first use.
 * @property {number} [tabOrder] Makes the route a bottom tab. Other routes are stack screens.
 * @property {number} [drawerOrder] Lists a stack screen in the drawer, below the tabs.
 * @property {string} [icon] The filled Ionicons name, for a tab or a drawer item.
 * @property {string} [labelKey]
 * @property {boolean} [isRaised] Draws the tab as the raised centre button.
 * @property {() => number} [useBadgeCount] A hook that returns the count on the tab's badge.
 */

/** @returns {Record<"tabRoutes" | "stackRoutes" | "drawerRoutes", RouteDefinition[]>} */
export function getRoleRoutes(role) {
  const routes = Object.values(routesByFeature)
    .flat()
    .filter((route) => route.roles.includes(role));
  const listOrderedBy = (orderName) => sortBy(routes, orderName).filter((route) => route[orderName]);
  return {
    tabRoutes: listOrderedBy("tabOrder"),
    drawerRoutes: listOrderedBy("drawerOrder"),
    stackRoutes: routes.filter((route) => !route.tabOrder),
  };
}
