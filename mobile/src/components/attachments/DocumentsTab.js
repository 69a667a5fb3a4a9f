import { useTranslation } from "react-i18next";

import { showMenu } from "../../hooks/useFeedback";

import AttachmentSection from "./AttachmentSection";

export default function DocumentsTab({ worker }) {
  const { t } = useTranslation();

  const chooseAudience = () =>
    showMenu({
      title: t("filesOffice:chooseAudience"),
      items: [
        { label: t("filesOffice:workerAndStaff"), icon: "people", onPress: () => ({ isStaffOnly: false }) },
        { label: t("filesOffice:staffOnly"), icon: "lock-closed", onPress: () => ({ isStaffOnly: true }) },
      ],
    });

  return (
    <AttachmentSection
      canEdit
      parentType="document"
      parentId={worker.id}
      title={t("files:documents.title")}
      emptyMessage={t("filesOffice:empty")}
      chooseUploadValues={chooseAudience}
    />
  );
}
