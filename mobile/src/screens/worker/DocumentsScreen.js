import { useTranslation } from "react-i18next";

import AttachmentSection from "../../components/attachments/AttachmentSection";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import AudienceNotice from "../../components/ui/AudienceNotice";
import { useCurrentUser } from "../../hooks/useSession";

export default function DocumentsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen title={t("files:documents.title")} eyebrow={user.orgName}>
      <ScrollBody isRefreshable>
        <AttachmentSection
          canEdit
          parentType="document"
          parentId={user.id}
          title={t("files:documents.heading")}
          emptyMessage={t("files:documents.empty")}
        />
        <AudienceNotice message={t("files:documents.audience")} />
      </ScrollBody>
    </Screen>
  );
}
