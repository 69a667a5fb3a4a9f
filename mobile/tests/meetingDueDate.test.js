import { getJapanToday } from "../src/utils/dates";
import { formatMeetingDueDate } from "../src/utils/meetings";

test("a past due date is formatted in the past tense", () => {
  expect(formatMeetingDueDate("2020-09-25", "meetings:dueBy")).toBe("Was due 25 Sep 2020");
});

test("a due date of today is formatted as upcoming", () => {
  expect(formatMeetingDueDate(getJapanToday(), "meetings:dueBy")).toMatch(/^By /);
});
