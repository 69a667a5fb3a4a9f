export default [
  {
    name: "Events",
    roles: ["supporter"],
    tabOrder: 3,
    icon: "balloon",
    labelKey: "events:title",
    getComponent: () => require("../../screens/common/EventsScreen").default,
  },
  {
    name: "Events",
    roles: ["worker"],
    drawerOrder: 150,
    icon: "balloon",
    labelKey: "events:title",
    getComponent: () => require("../../screens/common/EventsScreen").default,
  },
  {
    name: "EventDetail",
    roles: ["worker", "supporter", "staff"],
    getComponent: () => require("../../screens/common/EventDetailScreen").default,
  },
  {
    name: "EventForm",
    roles: ["staff", "supporter"],
    getComponent: () => require("../../screens/common/EventFormScreen").default,
  },
];
