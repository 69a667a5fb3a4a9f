import { File } from "expo-file-system";

import { getAdapters } from "../src/adapters/registry";
import { downloadFile } from "../src/api/files";
import { loadAttachmentFile } from "../src/hooks/useAttachmentFiles";
import { resetAccountState } from "../src/store/account";
import { watchDownloads } from "../src/store/downloads";
import { queryClient } from "../src/store/queryClient";
import { session$ } from "../src/store/session";
import { ApiError } from "../src/utils/errors";

import { buildPage } from "./support/mockServer";
import { signInAs } from "./support/session";

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
const ATTACHMENT = { id: "attachment-1", fileName: "契約書.pdf", contentType: "application/pdf" };
const LIST_KEY = ["attachments", "list", { parentId: "task-1" }];

const downloadAttachment = async () => new File((await loadAttachmentFile(ATTACHMENT)).uri);

const downloadExport = async () => new File((await downloadFile({ path: "/me/export", name: "a.json" })).uri);

const cacheList = (attachments) => queryClient.setQueryData(LIST_KEY, { pages: [buildPage(attachments)] });

function failRefetch(status) {
  const queryFn = () => Promise.reject(new ApiError({ status }));
  return queryClient.prefetchQuery({ queryKey: LIST_KEY, queryFn, staleTime: 0 });
}

beforeEach(() => signInAs("staff"));
afterEach(() => jest.restoreAllMocks());

test("a download is erased when the session expires", async () => {
  const file = await downloadAttachment();

  await resetAccountState();

  expect(file.exists).toBe(false);
});

test("a download is available offline afterwards", async () => {
  const { uri } = await downloadAttachment();
  jest.spyOn(File, "downloadFileAsync").mockRejectedValue(new Error("Unable to resolve host"));

  expect((await downloadAttachment()).uri).toBe(uri);
});

test("a download that gets a 401 expires the session", async () => {
  jest.spyOn(File, "downloadFileAsync").mockRejectedValue(new Error("response has status: 401"));

  await expect(downloadAttachment()).rejects.toMatchObject({ status: 401 });

  expect(session$.isTokenRejected.peek()).toBe(true);
});

describe("the download of a listed attachment", () => {
  let file;
  let unsubscribe;

  beforeEach(async () => {
    cacheList([ATTACHMENT]);
    file = await downloadAttachment();
    unsubscribe = watchDownloads();
  });
  afterEach(() => unsubscribe());

  test("is deleted when the attachment leaves the list", () => {
    cacheList([]);

    expect(file.exists).toBe(false);
  });

  test("is deleted when the list gets a 404", async () => {
    await failRefetch(404);

    expect(file.exists).toBe(false);
  });

  test("is kept when the list gets a 503", async () => {
    await failRefetch(503);

    expect(file.exists).toBe(true);
  });
});

test.each([
  { kind: "attachment", download: downloadAttachment, ageMs: 29 * DAY_MS, isKept: true },
  { kind: "attachment", download: downloadAttachment, ageMs: 31 * DAY_MS, isKept: false },
  { kind: "export", download: downloadExport, ageMs: HOUR_MS / 2, isKept: true },
  { kind: "export", download: downloadExport, ageMs: 2 * HOUR_MS, isKept: false },
])(
  "an $kind that is $ageMs ms old has exists=$isKept after the scan",
  async ({ download, ageMs, isKept }) => {
    const file = await download();
    jest.useFakeTimers({ now: file.lastModified + ageMs });

    await getAdapters().fileStore.deleteExpiredFiles();

    expect(file.exists).toBe(isKept);
  },
);
