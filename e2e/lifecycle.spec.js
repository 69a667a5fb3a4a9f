import { createUser, createWorkerRecord, getRelativeDate } from "./support/api";
import { expect, test } from "./support/fixtures";
import { openCase } from "./support/steps";

test("arrival and the end of support are recorded offline and sent in order", async ({
  openPhone,
  staff,
}) => {
  const worker = await createWorkerRecord(staff, {
    arrivalDate: getRelativeDate(-2),
    employmentStatus: "pre_entry",
  });
  const phone = await openPhone(staff);
  await openCase(phone, "Sukardi");
  await phone.setOffline(true);

  await phone.tap("Confirm arrival");
  await phone.fillField("Arrival date", getRelativeDate(-1));
  await phone.tap("Confirm arrival");
  await expect(phone.getText(/^Employed since/)).toBeVisible();
  await phone.tap("More actions");
  await phone.tap("End support");
  await phone.tap("Resigned", "radio");
  await phone.tap("End support");
  await expect(phone.getByRole("button", "More actions")).toBeVisible();
  await phone.setOffline(false);

  await expect
    .poll(() => staff.get(`/workers/${worker.id}`))
    .toMatchObject({
      arrivalDate: getRelativeDate(-1),
      employmentStatus: "departed",
      supportEndReason: "resigned",
    });
});

test("My workers excludes cases reassigned to another staff member", async ({ openPhone, staff }) => {
  await createUser({ role: "staff", displayName: "Ken Doi", orgId: staff.orgId });
  for (const displayName of ["Sukardi", "Wahyudi", "Hnin Wai"])
    await createWorkerRecord(staff, { displayName });
  const phone = await openPhone(staff);

  await phone.tap("Menu");
  await phone.tap("Change officer");
  await phone.getText("Choose one worker or several.").waitFor();
  await phone.tap("Workers");
  await phone.tap(/Sukardi/, "checkbox");
  await phone.tap(/Wahyudi/, "checkbox");
  await phone.tap("Done (2 selected)");
  await phone.getField("Officer in charge").selectOption("Ken Doi");
  await phone.tap("Save");
  await phone.tap("My workers", "checkbox");

  await expect(phone.getByRole("button", /W-\d{4}/)).toHaveText([/Hnin Wai/]);
});

test("a filter chosen in the totals panel scrolls its chip into view", async ({ openPhone, staff }) => {
  await createWorkerRecord(staff);
  const phone = await openPhone(staff);

  await phone.tap(/To report$/);

  await expect(phone.getByRole("radio", "To report")).toBeInViewport({ ratio: 1 });
});
