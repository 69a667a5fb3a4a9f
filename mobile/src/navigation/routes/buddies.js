export default [
  {
    name: "SupporterHome",
    roles: ["supporter"],
    tabOrder: 1,
    icon: "home",
    labelKey: "home:tab",
    getComponent: () => require("../../screens/supporter/SupporterHomeScreen").default,
  },
  {
    name: "Buddies",
    roles: ["supporter"],
    tabOrder: 2,
    icon: "heart",
    labelKey: "buddyOffice:buddies",
    getComponent: () => require("../../screens/supporter/BuddiesScreen").default,
  },
  {
    name: "Buddy",
    roles: ["worker"],
    tabOrder: 4,
    icon: "heart",
    labelKey: "buddy:title",
    getComponent: () => require("../../screens/worker/BuddyScreen").default,
  },
  {
    name: "Community",
    roles: ["staff"],
    tabOrder: 4,
    icon: "heart",
    labelKey: "buddyOffice:community",
    getComponent: () => require("../../screens/staff/CommunityScreen").default,
  },
  {
    name: "BuddyPairing",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/BuddyPairingScreen").default,
  },
  {
    name: "BuddyCandidates",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/BuddyCandidatesScreen").default,
  },
  {
    name: "AccompanyForm",
    roles: ["worker"],
    getComponent: () => require("../../screens/worker/AccompanyFormScreen").default,
  },
  {
    name: "AccompanyRequest",
    roles: ["worker", "supporter", "staff"],
    getComponent: () => require("../../screens/common/AccompanyRequestScreen").default,
  },
  {
    name: "VisitLogForm",
    roles: ["supporter"],
    getComponent: () => require("../../screens/supporter/VisitLogFormScreen").default,
  },
];
