import catalog from "../../server/otonari/locales/en/domain/interviews.json";
import { INTERVIEW_ITEMS } from "../src/constants/interviews";
import { clearHiddenBreachFields, EMPTY_BREACH_VALUES } from "../src/utils/breachForm";
import {
  fillRemainingAnswers,
  findIncompleteStep,
  listFollowUpItems,
  listIncompleteItems,
} from "../src/utils/interviews";
import {
  buildMeetingFormValues,
  buildMeetingRequestValues,
  fillSupervisorDetails,
  isMeetingCorrection,
} from "../src/utils/meetingForm";

const PROBLEM = { hasProblem: true, details: "Paid late" };
const NO_PROBLEM_ANSWERS = fillRemainingAnswers({}, []);
const WORKER = { language: "vi", supervisorName: "Yamamoto" };

function buildMeeting(formValues) {
  return buildMeetingRequestValues({
    ...buildMeetingFormValues(WORKER, null),
    heldAt: "2027-01-07T16:00:00Z",
    ...formValues,
  });
}

test("the items match the shared catalog, in form order", () => {
  expect(INTERVIEW_ITEMS).toEqual(Object.keys(catalog.workerQuestions));
});

describe("fillRemainingAnswers", () => {
  test("keeps an existing answer", () => {
    expect(fillRemainingAnswers({ pay: PROBLEM }, []).pay).toEqual(PROBLEM);
  });

  test("skips the items that any self-check flags", () => {
    const selfChecks = [
      { answers: { ...NO_PROBLEM_ANSWERS, health: PROBLEM } },
      { answers: { pay: PROBLEM } },
    ];

    expect(listIncompleteItems(fillRemainingAnswers({}, selfChecks))).toEqual(["pay", "health"]);
  });
});

test("a problem without details makes its step incomplete", () => {
  const answers = { ...NO_PROBLEM_ANSWERS, passport: { hasProblem: true, details: " " } };

  expect(findIncompleteStep("worker", answers)).toEqual({ kind: "worker", group: "protection" });
});

test("only daily life and health problems offer a follow-up task", () => {
  const meeting = buildMeeting({
    supervisorAnswers: { ...NO_PROBLEM_ANSWERS, pay: PROBLEM, health: PROBLEM },
  });

  expect(listFollowUpItems(meeting)).toEqual(["health"]);
});

describe("the meeting form", () => {
  test("sends no interview by default", () => {
    expect(buildMeeting()).toMatchObject({ workerInterview: null, supervisorInterview: null });
  });

  test("dates an interview on the meeting's day in Japan", () => {
    expect(buildMeeting({ workerAnswers: NO_PROBLEM_ANSWERS }).workerInterview.heldOn).toBe("2027-01-08");
  });

  test.each([
    ["adding a missing interview", { supervisorAnswers: NO_PROBLEM_ANSWERS }, false],
    ["changing an answer", { workerAnswers: { ...NO_PROBLEM_ANSWERS, pay: PROBLEM } }, true],
    ["clearing an interview", { workerAnswers: {} }, true],
    ["changing the summary", { summary: "Edited" }, true],
  ])("classifies %s as a correction or not", (_description, changes, expected) => {
    const meeting = buildMeeting({ workerAnswers: NO_PROBLEM_ANSWERS });

    expect(isMeetingCorrection(meeting, { ...buildMeetingFormValues(WORKER, meeting), ...changes })).toBe(
      expected,
    );
  });

  test.each([
    ["Yamamoto", "Chief"],
    ["Suzuki", ""],
  ])("prefills the title of supervisor %s with %p", (supervisorName, expected) => {
    const earlierMeetings = [
      {},
      { supervisorInterview: { supervisorName: "Yamamoto", supervisorTitle: "Chief" } },
    ];

    expect(
      fillSupervisorDetails({ supervisorName, supervisorTitle: "" }, earlierMeetings).supervisorTitle,
    ).toBe(expected);
  });
});

test("a breach action that is not done keeps its reason and drops its agency", () => {
  const values = {
    ...EMPTY_BREACH_VALUES,
    isBreach: true,
    referralStatus: "not_done",
    referralReason: "Declined",
  };

  expect(clearHiddenBreachFields({ ...values, referralAgency: "FRESC" })).toEqual(values);
});
