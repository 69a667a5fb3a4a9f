import { findWorkerId } from "../support/api";
import { findCase, STAFF, WORKER } from "../support/sceneParams";

async function getLatestMeetingId(user, workerId) {
  return (await user.getItems(`/meetings?workerId=${workerId}`))[0].id;
}

async function getBriefingParams(user, workerId) {
  const [{ taskId }] = await user.getItems(`/briefings?workerId=${workerId}`);
  return { workerId, taskId };
}

const findBriefing = (displayName) => async (staff) =>
  getBriefingParams(staff, await findWorkerId(staff, displayName));

const findMeeting = (displayName, otherParams) => async (staff) => ({
  meetingId: await getLatestMeetingId(staff, await findWorkerId(staff, displayName)),
  ...otherParams,
});

export default [
  {
    name: "staff-worker-interview",
    login: STAFF,
    route: "MeetingForm",
    getParams: findCase("Trần Văn Minh"),
    async prepare({ phone, t }) {
      await phone.tap(new RegExp(t("interviewsOffice:titles.worker")));
      await phone.tap(t("interviewsOffice:fillRemaining"));
      await phone.page.getByTestId("question-working_hours").getByRole("radio").last().click();
    },
  },
  {
    name: "staff-supervisor-interview",
    login: STAFF,
    route: "MeetingForm",
    getParams: findCase("Sukardi"),
    prepare: ({ phone, t }) => phone.tap(new RegExp(t("interviewsOffice:titles.supervisor"))),
  },
  {
    name: "staff-interview-detail",
    login: STAFF,
    route: "InterviewDetail",
    getParams: findMeeting("Siti", { kind: "supervisor" }),
  },
  {
    name: "staff-breach-fields",
    login: STAFF,
    route: "ViolationReport",
    getParams: findMeeting("Agus"),
    async prepare({ phone, t }) {
      await phone.tap(new RegExp(t("interviewsOffice:breach.title")), "checkbox");
      await phone.page.getByTestId("breach-employerNotice").getByRole("radio").first().click();
    },
  },
  {
    name: "staff-briefing-form",
    login: STAFF,
    route: "BriefingForm",
    getParams: findBriefing("Nguyễn Thị Lan"),
  },
  {
    name: "staff-briefing-paper",
    login: STAFF,
    route: "BriefingPaperSignature",
    getParams: findBriefing("Nguyễn Thị Lan"),
  },
  {
    name: "staff-briefing-signed",
    login: STAFF,
    route: "TaskDetail",
    getParams: findBriefing("Sukardi"),
    prepare: ({ phone, t }) => phone.getByRole("img", t("briefings:signature")).scrollIntoViewIfNeeded(),
  },
  { name: "worker-self-check", login: "minh@example.com", route: "SelfCheck" },
  {
    name: "worker-interview-detail",
    login: "siti@example.com",
    route: "InterviewDetail",
    getParams: async (worker) => ({ meetingId: await getLatestMeetingId(worker, worker.id), kind: "worker" }),
  },
  {
    name: "worker-briefing-signature",
    login: WORKER,
    route: "BriefingSignature",
    getParams: (worker) => getBriefingParams(worker, worker.id),
  },
];
