import { buildChecklist, countChecklistProgress } from "../src/utils/checklist";

const PAST_TIME = "2020-01-01T10:00:00+09:00";
const FUTURE_TIME = "2090-01-01T10:00:00+09:00";
const WORKER = { employmentStatus: "employed", meetingDueDate: "2090-01-01" };

function getDutyStatus(category, { worker, tasks = [], overrides = [], jobChangeCases }) {
  const addCategory = (record) => ({ category, ...record });
  const checklist = buildChecklist(
    { ...WORKER, ...worker },
    tasks.map(addCategory),
    overrides.map(addCategory),
    jobChangeCases,
  );
  return checklist.find((duty) => duty.category === category).status;
}

test.each([
  ["not_started", []],
  ["not_started", [{ status: "cancelled", scheduledAt: PAST_TIME }]],
  ["planned", [{ status: "planned", scheduledAt: FUTURE_TIME }]],
  ["overdue", [{ status: "confirmed", scheduledAt: PAST_TIME }]],
  ["done", [{ status: "done", scheduledAt: PAST_TIME }]],
  [
    "confirmed",
    [
      { status: "done", scheduledAt: PAST_TIME },
      { status: "confirmed", scheduledAt: FUTURE_TIME },
    ],
  ],
])("a duty is %s with the tasks %j", (expectedStatus, tasks) => {
  expect(getDutyStatus("housing", { tasks })).toBe(expectedStatus);
});

test("a duty completed earlier is done", () => {
  expect(
    getDutyStatus("guidance", { overrides: [{ kind: "completed_earlier", completedOn: "2020-01-01" }] }),
  ).toBe("done");
});

test("job change is not needed until a case opens", () => {
  expect(getDutyStatus("job_change", {})).toBe("not_needed");
});

test("job change is done once its case has closed", () => {
  expect(getDutyStatus("job_change", { jobChangeCases: [{ status: "placed" }] })).toBe("done");
});

test("a duty done before its scheduled time has the date of completion", () => {
  const task = { category: "guidance", status: "done", scheduledAt: FUTURE_TIME, closedAt: PAST_TIME };

  expect(buildChecklist(WORKER, [task], [])[0].date).toBe(PAST_TIME);
});

test("a meeting past its due date is overdue although it is booked", () => {
  const records = {
    worker: { meetingDueDate: "2020-01-01" },
    tasks: [{ status: "planned", scheduledAt: FUTURE_TIME }],
  };

  expect(getDutyStatus("meeting", records)).toBe("overdue");
});

test("progress excludes duties that do not apply", () => {
  const checklist = buildChecklist(WORKER, [], [{ category: "transport", kind: "not_applicable" }]);

  expect(countChecklistProgress(checklist).totalCount).toBe(7);
});
