import { fetchProfilePhotoId } from "../src/api/profilePhotos";

import { mockServer } from "./support/mockServer";

beforeEach(() => {
  mockServer.onGet("/profile-photos").reply(200, { items: [{ id: "photo-1", userId: "user-1" }] });
});

test("each lookup resolves to its own user's photo, or to null", async () => {
  expect(await Promise.all(["user-1", "user-2"].map(fetchProfilePhotoId))).toEqual(["photo-1", null]);
});

test("lookups in the same tick are sent in batches of at most 50", async () => {
  await Promise.all(Array.from({ length: 51 }, (_item, index) => fetchProfilePhotoId(`user-${index}`)));

  expect(mockServer.history.get.map((request) => request.params.userIds.length)).toEqual([50, 1]);
});
