import { useQuery } from "@tanstack/react-query";

import { uploadAttachment } from "../api/attachments";
import { deleteProfilePhoto, fetchProfilePhotoId } from "../api/profilePhotos";
import { refetchAfterWrite } from "../store/onlineWrites";

import { chooseFiles } from "./useFiles";

const resource = "profile-photos";
const STALE_TIME_MS = 10 * 60 * 1000;

export const useProfilePhotoId = (userId) =>
  useQuery({
    queryKey: [resource, "detail", userId],
    queryFn: () => fetchProfilePhotoId(userId),
    staleTime: STALE_TIME_MS,
    persister: undefined,
  }).data;

export async function chooseProfilePhoto(userId) {
  const [file] = await chooseFiles({ kinds: ["image"], isSquare: true });
  if (file)
    await refetchAfterWrite(
      uploadAttachment({ parentType: "profile_photo", parentId: userId, file }),
      resource,
    );
}

export const removeProfilePhoto = (attachmentId) =>
  refetchAfterWrite(deleteProfilePhoto(attachmentId), resource);
