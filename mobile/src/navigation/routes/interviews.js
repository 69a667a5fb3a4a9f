export default [
  {
    name: "InterviewDetail",
    roles: ["staff", "worker"],
    getComponent: () => require("../../screens/common/InterviewDetailScreen").default,
  },
  {
    name: "SelfCheck",
    roles: ["worker"],
    getComponent: () => require("../../screens/worker/SelfCheckScreen").default,
  },
  {
    name: "BriefingForm",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/BriefingFormScreen").default,
  },
  {
    name: "BriefingSignature",
    roles: ["staff", "worker"],
    getComponent: () => require("../../screens/common/BriefingSignatureScreen").default,
  },
  {
    name: "BriefingPaperSignature",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/BriefingPaperSignatureScreen").default,
  },
];
