export default [
  {
    name: "PrintPreview",
    roles: ["staff", "worker"],
    getComponent: () => require("../../screens/common/PrintPreviewScreen").default,
  },
];
