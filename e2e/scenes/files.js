import { findWorkerId } from "../support/api";
import { findCase, STAFF, SUPPORTER, WORKER } from "../support/sceneParams";

const JOB_SEEKER = "minh@example.com";

function defineCaseScene(name, route, displayName, otherParams) {
  return { name, login: STAFF, route, getParams: findCase(displayName, otherParams) };
}

const findJobChangeCase = (otherParams) => async (user) => {
  const [{ id, workerId }] = await user.getItems("/job-change-cases");
  return { caseId: id, workerId, ...otherParams };
};

const findDocument = (kind) => async (user) => {
  const workerId = user.role === "worker" ? user.id : await findWorkerId(user, "Thị Lan");
  const documents = await user.getItems(`/attachments?parentType=document&parentId=${workerId}`);
  return { attachmentId: documents.find((document) => document.kind === kind).id, canEdit: true };
};

async function findWorksheet(teacher) {
  const lessons = await teacher.getItems("/lessons?period=upcoming");
  const lesson = lessons.find(({ title }) => title === "Shopping and prices");
  const [{ id }] = await teacher.getItems(`/attachments?parentType=lesson&parentId=${lesson.id}`);
  return { attachmentId: id, canEdit: true };
}

async function findDutyOverride(staff) {
  const workerId = await findWorkerId(staff, "Sukardi");
  const [{ id, category }] = await staff.getItems(`/duty-overrides?workerId=${workerId}`);
  return { workerId, overrideId: id, category };
}

export default [
  defineCaseScene("staff-case-housing", "WorkerCase", "Agus", { tab: "housing" }),
  defineCaseScene("staff-housing-form", "HousingForm", "Agus"),
  { name: "worker-housing", login: WORKER, route: "Duty", getParams: () => ({ category: "housing" }) },

  defineCaseScene("staff-case-job-change", "WorkerCase", "Văn Minh", { tab: "job_change" }),
  { name: "staff-job-change", login: STAFF, route: "JobChangeCase", getParams: findJobChangeCase() },
  { name: "staff-job-change-form", login: STAFF, route: "JobChangeForm", getParams: findJobChangeCase() },
  {
    name: "staff-job-candidate-form",
    login: STAFF,
    route: "JobCandidateForm",
    getParams: findJobChangeCase({ employer: "Iyo Confectionery" }),
  },
  {
    name: "staff-letter-editor",
    login: STAFF,
    route: "ReferenceLetterEditor",
    getParams: findJobChangeCase(),
  },
  {
    name: "worker-job-change",
    login: JOB_SEEKER,
    route: "Duty",
    getParams: () => ({ category: "job_change" }),
  },
  { name: "worker-letter", login: JOB_SEEKER, route: "ReferenceLetter", getParams: findJobChangeCase() },

  defineCaseScene("staff-case-documents", "WorkerCase", "Thị Lan", { tab: "documents" }),
  { name: "staff-duty-scans", login: STAFF, route: "DutyScans", getParams: findDutyOverride },
  {
    name: "staff-attachment-pdf",
    login: STAFF,
    route: "AttachmentViewer",
    getParams: findDocument("document"),
  },
  {
    name: "staff-attachment-rename",
    login: STAFF,
    route: "AttachmentRename",
    getParams: findDocument("image"),
  },
  { name: "worker-documents", login: WORKER, route: "Documents" },
  {
    name: "worker-documents-sources",
    login: WORKER,
    route: "Documents",
    prepare: ({ phone, t }) => phone.tap(t("files:add")),
  },
  {
    name: "worker-attachment-photo",
    login: WORKER,
    route: "AttachmentViewer",
    getParams: findDocument("image"),
  },
  {
    name: "supporter-attachment-photo",
    login: SUPPORTER,
    route: "AttachmentViewer",
    getParams: findWorksheet,
  },
];
