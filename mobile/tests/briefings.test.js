import mapValues from "lodash/mapValues";

import catalog from "../../server/otonari/locales/en/domain/interviews.json";
import { TOPICS_BY_KIND } from "../src/constants/briefings";
import { calculateTotalMinutes, classifyDuration, findSittingError } from "../src/utils/briefings";

const buildSitting = (start, end, date = "2024-04-10") => ({ date, start, end });

test("the topics match the shared catalog, in form order", () => {
  expect(TOPICS_BY_KIND).toEqual(mapValues(catalog.briefingTopics, Object.keys));
});

test("the total ignores a sitting that has no end yet", () => {
  const sittings = [
    buildSitting("09:00", "12:30"),
    buildSitting("13:00", "14:00"),
    buildSitting("15:00", null),
  ];

  expect(calculateTotalMinutes(sittings)).toBe(270);
});

test.each([
  ["guidance", "09:59", "inadequate"],
  ["guidance", "10:00", "short"],
  ["guidance", "12:00", "adequate"],
  ["orientation", "12:59", "inadequate"],
  ["orientation", "16:59", "short"],
  ["orientation", "17:00", "adequate"],
])("%s from 09:00 to %s is %s", (kind, end, expected) => {
  expect(classifyDuration(kind, [buildSitting("09:00", end)])).toBe(expected);
});

test.each([
  ["incomplete", [buildSitting("09:00", null)]],
  ["reversed", [buildSitting("09:00", "09:00")]],
  ["overlapping", [buildSitting("11:00", "13:00"), buildSitting("09:00", "12:00")]],
  ["future", [buildSitting("09:00", "12:00", "2099-01-01")]],
  [null, [buildSitting("09:00", "12:00"), buildSitting("09:00", "12:00", "2024-04-11")]],
])("findSittingError returns %p", (expected, sittings) => {
  expect(findSittingError(sittings)).toBe(expected);
});
