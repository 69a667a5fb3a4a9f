export default [
  {
    name: "HousingForm",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/HousingFormScreen").default,
  },
];
