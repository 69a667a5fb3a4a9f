import { buildPeriodPresets } from "../src/utils/periods";

test.each([
  ["2027-03-31", { dateFrom: "2026-04-01", dateTo: "2027-03-31" }],
  ["2027-04-01", { dateFrom: "2027-04-01", dateTo: "2028-03-31" }],
])("the fiscal year of %s runs from April to March", (today, expected) => {
  expect(buildPeriodPresets(today).currentYear).toEqual(expected);
});
