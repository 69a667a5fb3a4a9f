export default [
  {
    name: "RosterImport",
    roles: ["staff"],
    drawerOrder: 700,
    icon: "document-attach",
    labelKey: "rostersOffice:title",
    getComponent: () => require("../../screens/staff/RosterImportScreen").default,
  },
  {
    name: "InviteSheets",
    roles: ["staff"],
    drawerOrder: 710,
    icon: "qr-code",
    labelKey: "inviteSheetsOffice:title",
    getComponent: () => require("../../screens/staff/InviteSheetsScreen").default,
  },
  {
    name: "Export",
    roles: ["staff"],
    drawerOrder: 720,
    icon: "download",
    labelKey: "exportsOffice:title",
    getComponent: () => require("../../screens/staff/ExportScreen").default,
  },
  {
    name: "ComplianceExport",
    roles: ["admin"],
    drawerOrder: 720,
    icon: "download",
    labelKey: "exportsOffice:title",
    getComponent: () => require("../../screens/admin/ComplianceExportScreen").default,
  },
];
