import { getThreadCaption } from "../src/utils/chat";

test.each([
  ["supporter", "worker", "Buddy"],
  ["worker", "supporter", "Buddy"],
  ["staff", "supporter", "Local supporter"],
  ["worker", "staff", "Support staff"],
])("a %s sees a direct thread with a %s as %p", (userRole, peerRole, expected) => {
  expect(getThreadCaption({ kind: "direct", peer: { role: peerRole } }, { role: userRole })).toBe(expected);
});

test("a closed thread does not label a former buddy as a buddy", () => {
  const thread = { kind: "direct", peer: { role: "supporter" }, isClosed: true };

  expect(getThreadCaption(thread, { role: "worker" })).toBe("Local supporter");
});
