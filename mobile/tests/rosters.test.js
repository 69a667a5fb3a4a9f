import { assignColumnField } from "../src/utils/rosters";

const columns = [
  { index: 0, field: "display_name" },
  { index: 1, field: "nationality" },
  { index: 2, field: null },
];

test("a field moves from its previous column", () => {
  expect(assignColumnField(columns, 2, "nationality")).toEqual({ 0: "display_name", 2: "nationality" });
});

test("the name can have a second column", () => {
  expect(assignColumnField(columns, 2, "display_name")).toEqual({
    0: "display_name",
    1: "nationality",
    2: "display_name",
  });
});

test("an ignored column is omitted", () => {
  expect(assignColumnField(columns, 1, null)).toEqual({ 0: "display_name" });
});
