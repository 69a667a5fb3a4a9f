import { anonymous, createTask, createWorker } from "./support/api";
import { findEnglishText, listDisplayedText } from "./support/englishText";
import { tapAndChooseFile } from "./support/files";
import { expect } from "./support/fixtures";
import { createTranslator, test } from "./support/scenePlayer";
import { selectScenes } from "./support/scenes";

const LANGUAGES = { Vietnamese: "vi", Burmese: "my" };
const WORKER_SCENES = selectScenes("auth", "worker");
const LANGUAGE_MENU_SCENE = WORKER_SCENES.find(({ name }) => name === "auth-language-menu");

async function readLatestEmail({ email }) {
  const [latestEmail] = await anonymous.get(`/dev/emails?to=${encodeURIComponent(email)}`);
  return latestEmail;
}

async function requestCode(phone, email, t) {
  await phone.fillField(t("common:email"), email);
  await phone.tap(t("auth:sendCode"));
  await phone.getField(t("auth:code.label")).waitFor();
}

async function submitCode(phone, code, t) {
  await phone.fillField(t("auth:code.label"), code);
  await phone.tap(t("auth:signIn"));
}

test("findEnglishText reports the text of an English screen", async ({ openPhone }) => {
  const texts = await listDisplayedText(await openPhone());

  expect(findEnglishText(texts, "my")).toContain("Send my code");
});

for (const [languageName, language] of Object.entries(LANGUAGES)) {
  test.describe(`in ${languageName}`, () => {
    // One worker process per language, so that its scenes share their pages.
    test.describe.configure({ mode: "default" });

    const variant = { language };
    const expectNoEnglish = async (phone) =>
      expect(findEnglishText(await listDisplayedText(phone), language)).toEqual([]);

    test("sign-in, its errors and its email have no English", async ({ openPhone, staff }) => {
      const t = await createTranslator(language);
      const worker = await createWorker(staff, { language });
      const phone = await openPhone(undefined, { locale: language });

      await phone.tap(t("auth:sendCode"));
      await phone.getByRole("alert").waitFor();
      await expectNoEnglish(phone);

      await requestCode(phone, worker.email, t);
      const { subject, body } = await readLatestEmail(worker);
      expect(findEnglishText([subject, body], language)).toEqual([]);

      const [code] = body.match(/\d{6}/);
      const invalidCode = code.replace(/\d/, (digit) => (Number(digit) + 1) % 10);
      await submitCode(phone, invalidCode, t);
      await phone.getByRole("alert").waitFor();
      await expectNoEnglish(phone);

      await submitCode(phone, code, t);
      await phone.getByRole("tab", t("home:tab")).waitFor();
      await phone.waitUntilLoaded();
      await expectNoEnglish(phone);
    });

    test("a server rejection has no English", async ({ openPhone, staff }) => {
      const t = await createTranslator(language);
      const phone = await openPhone(await createWorker(staff, { language }));
      await phone.openRoute("Documents");

      await phone.tap(t("files:add"));
      const invalidPdf = { name: "1.pdf", mimeType: "application/pdf", buffer: Buffer.alloc(64) };
      await tapAndChooseFile(phone, t("files:sources.document"), invalidPdf);

      await phone.getByRole("button", new RegExp(`${t("common:view")}$`)).click();
      await phone.getByRole("alert").waitFor();
      await expectNoEnglish(phone);
    });

    test("a notification and the task that it opens have no English", async ({ openPhone, staff }) => {
      const t = await createTranslator(language);
      const taskTitle = t("domain:taskTemplates.procedures.address.title");
      const worker = await createWorker(staff, { language });
      await createTask(staff, worker);
      const phone = await openPhone(worker);

      await phone.openRoute("Notifications");
      await phone.getText(t("notifications:new")).waitFor();
      await expectNoEnglish(phone);

      await phone.getText(t("notifications:new")).click();
      await phone.getText(taskTitle).waitFor();
      await expectNoEnglish(phone);
    });

    test("the language menu has no English except the languages' own names", async ({ showScene }) => {
      const texts = await listDisplayedText(await showScene(LANGUAGE_MENU_SCENE, variant));

      expect(findEnglishText(texts, language)).toEqual(["English", "Filipino"]);
    });

    for (const scene of WORKER_SCENES.filter((scene) => scene !== LANGUAGE_MENU_SCENE)) {
      test(`${scene.name} has no English`, async ({ showScene }) => {
        await expectNoEnglish(await showScene(scene, variant));
      });
    }
  });
}
