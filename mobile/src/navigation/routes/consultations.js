import { useWaitingRequestCount } from "../../hooks/useWaitingRequestCount";

export default [
  {
    name: "Help",
    roles: ["worker"],
    tabOrder: 3,
    isRaised: true,
    icon: "hand-left",
    labelKey: "help:title",
    getComponent: () => require("../../screens/worker/HelpScreen").default,
  },
  {
    name: "Requests",
    roles: ["staff"],
    tabOrder: 3,
    icon: "file-tray",
    labelKey: "helpOffice:title",
    useBadgeCount: useWaitingRequestCount,
    getComponent: () => require("../../screens/staff/RequestsScreen").default,
  },
  {
    name: "HelpForm",
    roles: ["worker"],
    getComponent: () => require("../../screens/worker/HelpFormScreen").default,
  },
  {
    name: "Consultation",
    roles: ["worker", "staff"],
    getComponent: () => require("../../screens/common/ConsultationScreen").default,
  },
  {
    name: "ConsultationReply",
    roles: ["worker", "staff"],
    getComponent: () => require("../../screens/common/ConsultationReplyScreen").default,
  },
  {
    name: "ConsultationIntake",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/ConsultationIntakeScreen").default,
  },
  {
    name: "ConsultationResult",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/ConsultationResultScreen").default,
  },
  {
    name: "BuddyComplaints",
    roles: ["admin"],
    drawerOrder: 150,
    icon: "flag",
    labelKey: "helpOffice:complaints.title",
    getComponent: () => require("../../screens/admin/BuddyComplaintsScreen").default,
  },
  {
    name: "BuddyComplaint",
    roles: ["admin"],
    getComponent: () => require("../../screens/admin/BuddyComplaintScreen").default,
  },
];
