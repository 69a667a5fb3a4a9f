import { createStaff, createWorker, createWorkerRecord, getRelativeDate } from "./support/api";
import { tapAndDownload } from "./support/files";
import { expect, test } from "./support/fixtures";
import { answerQuestion, FILL_REMAINING, getQuestion, openCase } from "./support/steps";

/** Returns a function that reads how many taps and text edits the page has received since this call. */
async function trackUserInput({ page }) {
  await page.evaluate(() => {
    window.inputCounts = { tapCount: 0, editCount: 0 };
    window.addEventListener("pointerdown", () => (window.inputCounts.tapCount += 1), true);
    window.addEventListener("input", () => (window.inputCounts.editCount += 1), true);
  });
  return () => page.evaluate(() => window.inputCounts);
}

/** Taps `buttonName` and returns the HTML that a phone converts to the shared PDF. */
async function shareDocument(phone, buttonName) {
  return String((await tapAndDownload(phone, buttonName)).content);
}

async function openInterview(phone, workerName, interviewName) {
  await openCase(phone, workerName);
  await phone.tap("Record");
  await phone.tap(interviewName);
}

test("a no-problem meeting with both interviews and its PDF takes 7 taps and no typing", async ({
  openPhone,
  staff,
}) => {
  await createWorkerRecord(staff, { supervisorName: "Takeshi Yamamoto" });
  const phone = await openPhone(staff);
  const getInputCounts = await trackUserInput(phone);

  await openInterview(phone, "Sukardi", /Worker interview/);
  await phone.tap(FILL_REMAINING);
  await phone.getByRole("tab", /Worker 18/).waitFor();
  await phone.tap(FILL_REMAINING);
  await phone.tap("Save and print");
  const html = await shareDocument(phone, "Share PDF");

  expect(await getInputCounts()).toEqual({ tapCount: 7, editCount: 0 });
  expect(html).toMatch(/5-5[^]*Sukardi[^]*5-6[^]*Takeshi Yamamoto/);
  expect(await staff.getItems("/meetings")).toMatchObject([
    { status: "closed", workerInterview: { language: "en" }, supervisorInterview: { language: "ja" } },
  ]);
});

test("a working-hours problem flagged in a self-check results in a deadline and a printed record", async ({
  openPhone,
}) => {
  test.slow();
  const staff = await createStaff({ language: "ja" });
  const worker = await createWorker(staff, { arrivalDate: getRelativeDate(-82) });
  const workerPhone = await openPhone(worker);
  const phone = await openPhone(staff);

  await test.step("the worker flags working hours in their language", async () => {
    await workerPhone.tap(/Before your meeting/);
    await answerQuestion(workerPhone, "working_hours", "No", "I work late every day.");
    await workerPhone.tap("Send answers");
    await expect(workerPhone.getByRole("button", /Answered/)).not.toContainText("pending sync");
  });

  await test.step("assigned staff see it in Japanese, and the bulk action skips it", async () => {
    await phone.tap(/Sukardi/);
    await phone.tap("記録");
    await phone.tap(/本人との面談/);
    await phone.tap("残りを「問題なし」に");
    await expect(phone.getByRole("tab", /本人 17/)).toBeVisible();
    await expect(getQuestion(phone, "working_hours")).toContainText(
      /働く時間は契約どおりですか。Are your working hours.*本人の事前回答：いいえ[^]*I work late every day/,
    );
  });

  await test.step("assigned staff record both interviews and a breach", async () => {
    await answerQuestion(phone, "working_hours", "問題あり", "毎日2時間の残業");
    await phone.tap(/監督者/, "tab");
    await phone.tap("次へ：待遇");
    await answerQuestion(phone, "working_hours", "問題あり", "繁忙期に残業を指示した");
    await phone.tap("残りを「問題なし」に");
    await phone.tap("保存");
    await phone.tap("労働基準監督署");
    await phone.tap(/基準不適合/, "checkbox");
    await phone.fillField("発生日", getRelativeDate(-10));
    await phone.page.getByTestId("breach-referral").getByRole("radio", { name: "実施済み" }).click();
    await phone.fillField("案内した機関", "外国人在留支援センター");
    await phone.tap("通報記録を保存");
    await expect
      .poll(() => staff.getItems("/deadlines"))
      .toContainEqual(expect.objectContaining({ kind: "breach", dueOn: getRelativeDate(14) }));
  });

  await test.step("the printed record has the interviews and the breach, but not the self-check", async () => {
    await phone.tap("印刷");
    const html = await shareDocument(phone, "PDFを共有");
    for (const text of ["毎日2時間の残業", "繁忙期に残業を指示した", "外国人在留支援センター"]) {
      expect(html).toContain(text);
    }
    expect(html).not.toContain("I work late every day.");
  });

  await test.step("the 14-day deadline appears on the dashboard", async () => {
    await phone.openRoute("Workers");
    await expect(phone.getText(/基準不適合の届出 · .*14日/)).toBeVisible();
  });

  await test.step("the worker reads their own interview but not the supervisor's", async () => {
    await workerPhone.openRoute("Meetings");
    await workerPhone.tap("My answers");
    await expect(workerPhone.getText("毎日2時間の残業")).toBeVisible();
    expect(JSON.stringify(await worker.getItems("/meetings"))).not.toContain("繁忙期");
  });
});

test("offline, one supervisor interview covers two workers", async ({ openPhone, staff }) => {
  await createWorkerRecord(staff, { supervisorName: "Takeshi Yamamoto" });
  await createWorkerRecord(staff, { supervisorName: "Takeshi Yamamoto", displayName: "Hnin Wai" });
  const phone = await openPhone(staff);
  await phone.getByRole("button", /Hnin Wai/).waitFor();
  await phone.setOffline(true);

  await openInterview(phone, "Sukardi", /Supervisor interview/);
  await phone.tap(FILL_REMAINING);
  await phone.tap("Save");
  await phone.getByRole("heading", "Meeting record").waitFor();
  await phone.openRoute("Workers");
  await openInterview(phone, "Hnin Wai", /Supervisor interview/);
  await phone.tap("Reuse");
  await phone
    .getByRole("dialog")
    .getByRole("button", { name: /Takeshi Yamamoto/ })
    .click();
  await phone.tap("Save");
  await phone.getByRole("heading", "Meeting record").waitFor();
  await phone.setOffline(false);

  const sharedMeeting = { supervisorInterview: { isShared: true } };
  await expect.poll(() => staff.getItems("/meetings")).toMatchObject([sharedMeeting, sharedMeeting]);
});

test("a meeting is incomplete until its missing interview is added", async ({ openPhone, staff, worker }) => {
  const phone = await openPhone(staff);
  await openInterview(phone, worker.displayName, /Worker interview/);
  await phone.tap(FILL_REMAINING);
  await phone.tap("Back");
  await phone.tap("Save");
  await expect(phone.getText("Incomplete").last()).toBeVisible();

  await phone.tap(/Supervisor interview/);
  await phone.tap(FILL_REMAINING);
  await phone.tap("Save");

  await phone.getByRole("heading", "Meeting record").waitFor();
  await expect(phone.getText("Incomplete")).toHaveCount(0);
  expect(await staff.getItems("/meetings")).toMatchObject([{ supervisorInterview: { language: "ja" } }]);
});

test("a health problem drafted before a restart offers a follow-up task", async ({
  openPhone,
  staff,
  worker,
}) => {
  const phone = await openPhone(staff);
  await openInterview(phone, worker.displayName, /Supervisor interview/);
  await phone.tap("Next: Pay and conditions");
  await phone.tap("Next: Protection");
  await phone.tap("Next: Life");
  await answerQuestion(phone, "health", "Problem", "Back pain");
  await phone.restart();

  await openInterview(phone, worker.displayName, /Supervisor interview 1 \/ 18/);
  await phone.tap(FILL_REMAINING);
  await phone.tap("Save");
  await phone.tap("Follow up");
  await phone.getByRole("heading", "New task").waitFor();
  await phone.tap("Save");

  await expect.poll(() => staff.getItems("/tasks")).toMatchObject([{ title: "Follow-up: Health" }]);
});
