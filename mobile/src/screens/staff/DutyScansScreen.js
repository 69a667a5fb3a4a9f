import { useTranslation } from "react-i18next";

import AttachmentSection from "../../components/attachments/AttachmentSection";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import AudienceNotice from "../../components/ui/AudienceNotice";
import { useWorker } from "../../hooks/useWorkers";

/** The evidence of a duty that was completed earlier. */
export default function DutyScansScreen({ route }) {
  const { t } = useTranslation();
  const { workerId, overrideId, category } = route.params;
  return (
    <Screen title={t(`duties:staffNames.${category}`)} eyebrow={useWorker(workerId).data?.displayName}>
      <ScrollBody isRefreshable>
        <AttachmentSection
          canEdit
          parentType="duty_override"
          parentId={overrideId}
          title={t("filesOffice:scans.title")}
          emptyMessage={t("filesOffice:scans.hint")}
        />
        <AudienceNotice message={t("common:audience.workerAndStaff")} />
      </ScrollBody>
    </Screen>
  );
}
