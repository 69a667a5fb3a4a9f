import { formatCountdown, getLessonPhase } from "../src/utils/lessons";

const LESSON = { startsAt: "2027-01-14T19:00:00+09:00", durationMin: 45, status: "scheduled" };

const buildInstant = (time) => new Date(`2027-01-14T${time}+09:00`);

test.each([
  ["18:49:59", "upcoming"],
  ["18:50:00", "open"],
  ["19:44:59", "open"],
  ["19:45:00", "ended"],
])("at %s a 45-minute lesson at 19:00 is %s", (time, expectedPhase) => {
  expect(getLessonPhase(LESSON, buildInstant(time))).toBe(expectedPhase);
});

test.each([
  ["15:30:00", "Opens in 3 h 20 min"],
  ["18:37:55", "Opens in 12:05"],
  ["18:49:59.500", "Opens in 0:01"],
])("at %s the countdown reads %s", (time, expectedText) => {
  expect(formatCountdown(LESSON, buildInstant(time))).toBe(expectedText);
});
