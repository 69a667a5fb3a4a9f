import { apiClient } from "./client";

const MAX_BATCH_SIZE = 50;

let openBatch = null;

function createBatch() {
  const batch = { userIds: [] };
  batch.response = new Promise((resolve) => setTimeout(resolve)).then(() => {
    if (openBatch === batch) openBatch = null;
    return apiClient.get("/profile-photos", { params: { userIds: batch.userIds } });
  });
  return batch;
}

/** Resolves to the attachment id of the user's photo, or null. Calls in the same tick share one request. */
export async function fetchProfilePhotoId(userId) {
  if (!openBatch || openBatch.userIds.length === MAX_BATCH_SIZE) openBatch = createBatch();
  openBatch.userIds.push(userId);
  const { items } = await openBatch.response;
  return items.find((photo) => photo.userId === userId)?.id ?? null;
}

export const deleteProfilePhoto = (attachmentId) => apiClient.delete(`/attachments/${attachmentId}`);
