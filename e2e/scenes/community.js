import { ADMIN, findCase, findFirstRecord, STAFF, SUPPORTER, WORKER } from "../support/sceneParams";

const findEvent = findFirstRecord("eventId", "/events?kind=festival");
const findRequest = findFirstRecord("requestId", "/accompany-requests");
const findOpenConsultation = findFirstRecord("consultationId", "/consultations?status=open");
const findOwnConsultation = findFirstRecord("consultationId", "/consultations");

export default [
  { name: "worker-help", login: WORKER, route: "Help" },
  { name: "worker-help-form", login: WORKER, route: "HelpForm", getParams: () => ({ topic: "pay" }) },
  { name: "worker-consultation", login: WORKER, route: "Consultation", getParams: findOwnConsultation },
  { name: "worker-buddy", login: WORKER, route: "Buddy" },
  { name: "worker-accompany-form", login: WORKER, route: "AccompanyForm" },
  { name: "worker-events", login: WORKER, route: "Events" },
  {
    name: "worker-event-calendar",
    login: WORKER,
    route: "Events",
    prepare: ({ phone, t }) => phone.tap(t("events:calendar")),
  },
  { name: "worker-event-detail", login: WORKER, route: "EventDetail", getParams: findEvent },
  { name: "supporter-home", login: SUPPORTER, route: "SupporterHome" },
  { name: "supporter-buddies", login: SUPPORTER, route: "Buddies" },
  {
    name: "supporter-accompany-request",
    login: SUPPORTER,
    route: "AccompanyRequest",
    getParams: findRequest,
  },
  { name: "supporter-visit-form", login: SUPPORTER, route: "VisitLogForm" },
  { name: "supporter-events", login: SUPPORTER, route: "Events" },
  { name: "supporter-event-form", login: SUPPORTER, route: "EventForm" },
  { name: "staff-requests", login: STAFF, route: "Requests" },
  { name: "staff-consultation", login: STAFF, route: "Consultation", getParams: findOpenConsultation },
  {
    name: "staff-consultation-reply",
    login: STAFF,
    route: "ConsultationReply",
    getParams: findOpenConsultation,
  },
  {
    name: "staff-consultation-result",
    login: STAFF,
    route: "ConsultationResult",
    getParams: findOpenConsultation,
  },
  { name: "staff-consultation-intake", login: STAFF, route: "ConsultationIntake" },
  { name: "staff-community-lessons", login: STAFF, route: "Community" },
  {
    name: "staff-community-buddies",
    login: STAFF,
    route: "Community",
    getParams: () => ({ section: "buddies" }),
  },
  {
    name: "staff-community-events",
    login: STAFF,
    route: "Community",
    getParams: () => ({ section: "events" }),
  },
  { name: "staff-buddy-pairing", login: STAFF, route: "BuddyPairing", getParams: findCase("Sukardi") },
  { name: "staff-buddy-candidates", login: STAFF, route: "BuddyCandidates", getParams: findCase("Agus") },
  { name: "admin-buddy-complaints", login: ADMIN, route: "BuddyComplaints" },
  {
    name: "admin-buddy-complaint",
    login: ADMIN,
    route: "BuddyComplaint",
    getParams: findFirstRecord("complaintId", "/buddy-complaints"),
  },
];
