import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { deleteAttachment, updateAttachment } from "../../hooks/useAttachments";
import { requestConfirmation, showSaveToast } from "../../hooks/useFeedback";
import { useCurrentUser } from "../../hooks/useSession";
import MenuButton from "../layout/MenuButton";

export default function AttachmentMenuButton({ attachment, isQueued }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isStaff = user.role === "staff";
  const { id, fileName, parentType, isStaffOnly } = attachment;
  if (!isStaff && attachment.uploadedById !== user.id) return null;

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t("files:delete.action"),
      message: t("files:delete.message", { name: fileName }),
      confirmLabel: t("files:delete.action"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    showSaveToast(await deleteAttachment(attachment), t("files:delete.done"));
  }

  const items = [
    !isQueued && {
      label: t("files:rename"),
      icon: "create",
      onPress: () => navigation.navigate("AttachmentRename", { attachmentId: id }),
    },
    !isQueued &&
      isStaff &&
      parentType === "document" && {
        label: t(isStaffOnly ? "filesOffice:showToWorker" : "filesOffice:hideFromWorker"),
        icon: isStaffOnly ? "people" : "lock-closed",
        onPress: async () => showSaveToast(await updateAttachment(attachment, { isStaffOnly: !isStaffOnly })),
      },
    { label: t("files:delete.action"), icon: "trash", tone: "danger", onPress: confirmDeletion },
  ];
  return <MenuButton title={t("common:moreActions")} items={items} />;
}
