export { default as admin } from "./admin";
export { default as attachments } from "./attachments";
export { default as common } from "./common";
export { default as guide } from "./guide";
export { default as lessons } from "./lessons";
export { default as meetings } from "./meetings";
export { default as tasks } from "./tasks";
export { default as workers } from "./workers";
