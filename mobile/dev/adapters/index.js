export * as datePicker from "./datePicker";
export * as environment from "./environment";
export * as haptics from "./haptics";
export * as network from "./network";
export * as speech from "./speech";
export * as textSharing from "./textSharing";
export * as tokenStore from "./tokenStore";
