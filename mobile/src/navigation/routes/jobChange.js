export default [
  {
    name: "JobChangeCase",
    roles: ["staff", "worker"],
    getComponent: () => require("../../screens/common/JobChangeCaseScreen").default,
  },
  {
    name: "JobChangeForm",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/JobChangeFormScreen").default,
  },
  {
    name: "JobCandidateForm",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/JobCandidateFormScreen").default,
  },
  {
    name: "ReferenceLetter",
    roles: ["staff", "worker"],
    getComponent: () => require("../../screens/common/ReferenceLetterScreen").default,
  },
  {
    name: "ReferenceLetterEditor",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/ReferenceLetterEditorScreen").default,
  },
];
