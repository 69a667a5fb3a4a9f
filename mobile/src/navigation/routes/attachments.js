export default [
  {
    name: "Documents",
    roles: ["worker"],
    drawerOrder: 150,
    icon: "folder-open",
    labelKey: "files:documents.title",
    getComponent: () => require("../../screens/worker/DocumentsScreen").default,
  },
  {
    name: "AttachmentViewer",
    roles: ["staff", "worker", "supporter"],
    getComponent: () => require("../../screens/common/AttachmentViewerScreen").default,
  },
  {
    name: "AttachmentRename",
    roles: ["staff", "worker", "supporter"],
    getComponent: () => require("../../screens/common/AttachmentRenameScreen").default,
  },
  {
    name: "DutyScans",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/DutyScansScreen").default,
  },
];
