import difference from "lodash/difference";

import * as routesByFeature from "../src/navigation/routes";

import { readSourceFiles } from "./support/locales";

const PASCAL_CASE_LITERAL = /"((?:[A-Z][a-z]+)+)"/g;

/** Every PascalCase string literal in the server modules that pass a `route=` argument. */
function listServerRouteNames() {
  return readSourceFiles("server/otonari")
    .filter((source) => /\broute=/.test(source))
    .flatMap((source) => [...source.matchAll(PASCAL_CASE_LITERAL)].map((match) => match[1]));
}

test("every route name in the server's notifications and reminders exists in the app", () => {
  const appRouteNames = Object.values(routesByFeature).flatMap((routes) => routes.map(({ name }) => name));
  const serverRouteNames = listServerRouteNames();

  expect(serverRouteNames).toEqual(expect.arrayContaining(["TaskDetail", "BuddyPairing"]));
  expect(difference(serverRouteNames, appRouteNames)).toEqual([]);
});
