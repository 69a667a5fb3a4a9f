import { countDaysUntil, getJapanToday, toJapanDate, toJapanTime } from "../src/utils/dates";
import { getMeetingUrgency } from "../src/utils/meetingDue";

// 00:30 on 1 March 2028 in Japan, when it is still 29 February in UTC.
beforeEach(() => jest.useFakeTimers({ now: Date.parse("2028-02-29T15:30:00Z") }));

test("today is the date in Japan", () => {
  expect(getJapanToday()).toBe("2028-03-01");
});

test("an instant with another offset is shown in Japan time", () => {
  const dateTime = "2028-03-01T21:00:00+05:45";

  expect([toJapanDate(dateTime), toJapanTime(dateTime)]).toEqual(["2028-03-02", "00:15"]);
});

test("a day count includes the leap day", () => {
  expect(countDaysUntil("2028-02-28")).toBe(-2);
});

test.each([
  ["2028-02-29", "overdue"],
  ["2028-03-01", "due_soon"],
  ["2028-03-15", "due_soon"],
  ["2028-03-16", "on_track"],
  [null, "none"],
])("a due date of %s has the urgency %s", (dueDate, expectedUrgency) => {
  expect(getMeetingUrgency(dueDate)).toBe(expectedUrgency);
});
