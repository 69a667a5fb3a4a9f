import { waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";

import { getAdapters } from "../src/adapters/registry";
import { buildCreateMutation } from "../src/api/mutations";
import { deleteAttachment, enqueueUpload } from "../src/hooks/useAttachments";
import { eraseAccountData, resetAccountState } from "../src/store/account";
import { enqueueMutation, getOutboxEntries } from "../src/store/outbox";
import { submitMutation } from "../src/store/outboxActions";
import { flushOutbox } from "../src/store/outboxSender";
import { activeUpload$ } from "../src/store/uploads";
import { checkFileSize } from "../src/utils/files";

import { mockServer } from "./support/mockServer";
import { signInAs } from "./support/session";

const PDF = { name: "契約書.pdf", mimeType: "application/pdf" };

const findStoredUpload = (attachmentId) => getAdapters().fileStore.findUploadUri("staff-1", attachmentId);

function enqueuePdf(parentId = "task-1") {
  const pickedFile = new File(Paths.cache, "picked.pdf");
  pickedFile.write("%PDF");
  const file = { ...PDF, uri: pickedFile.uri, size: pickedFile.size };
  return enqueueUpload({ parentType: "task", parentId, file });
}

/** Starts an upload whose request stays open until it is aborted. */
async function startStalledUpload() {
  mockServer
    .onPost("/attachments")
    .reply(({ signal }) => new Promise((resolve) => signal.addEventListener("abort", () => resolve([503]))));
  const attachmentId = await enqueuePdf();
  await waitFor(() => expect(mockServer.history.post).toHaveLength(1));
  return attachmentId;
}

beforeEach(() => signInAs("staff"));

describe("a queued upload", () => {
  test("is deleted from the phone once it has been sent", async () => {
    mockServer.onPost("/attachments").reply(201, {});

    const attachmentId = await enqueuePdf();

    await waitFor(() => expect(getOutboxEntries()).toEqual([]));
    expect(await findStoredUpload(attachmentId)).toBeNull();
  });

  test("does not delay a later edit", async () => {
    await startStalledUpload();
    mockServer.onPost("/tasks").reply(201, {});

    expect(await submitMutation(buildCreateMutation("tasks", {}))).toMatchObject({ status: "saved" });
  });

  test("waits while its parent record is unsent", async () => {
    mockServer.onPost("/tasks").reply(503);
    const task = await enqueueMutation(buildCreateMutation("tasks", {}));

    await enqueuePdf(task.recordId);
    await flushOutbox();

    expect(activeUpload$.recordId.peek()).toBeNull();
    expect(mockServer.history.post.map(({ url }) => url)).not.toContain("/attachments");
  });

  test("has its request aborted when it is deleted", async () => {
    const attachmentId = await startStalledUpload();

    await deleteAttachment({ id: attachmentId });

    expect(mockServer.history.post[0].signal.aborted).toBe(true);
  });

  test("is kept for the next sign-in when the session expires", async () => {
    const attachmentId = await startStalledUpload();

    await resetAccountState();
    await signInAs("staff");

    expect(getOutboxEntries()).toMatchObject([{ recordId: attachmentId, status: "pending" }]);
    expect(await findStoredUpload(attachmentId)).not.toBeNull();
  });

  test("is erased on sign-out", async () => {
    const attachmentId = await startStalledUpload();

    await eraseAccountData();

    expect(await findStoredUpload(attachmentId)).toBeNull();
  });
});

test.each([
  ["application/pdf", 0, "a is empty."],
  ["application/pdf", 26, "a is too large. The limit is 25 MB."],
  ["video/mp4", 201, "a is too large. The limit is 200 MB."],
])("a picked %s file of %d MB is rejected before it is queued", (mimeType, sizeMb, expectedMessage) => {
  expect(() => checkFileSize({ name: "a", mimeType, size: sizeMb * 1024 * 1024 })).toThrow(expectedMessage);
});
