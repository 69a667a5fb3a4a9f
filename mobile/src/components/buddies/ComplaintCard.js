import { useTranslation } from "react-i18next";

import { formatDate } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";
import ConsultationMatter from "../consultations/ConsultationMatter";
import Card from "../ui/Card";
import PersonHeader from "../ui/PersonHeader";
import Tag from "../ui/Tag";

export default function ComplaintCard({ complaint, onPress }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <PersonHeader
        hasChevron={Boolean(onPress)}
        name={complaint.supporterName}
        userId={complaint.supporterId}
        subtitle={joinDetails(
          t("helpOffice:complaints.from", { name: complaint.workerName }),
          formatDate(complaint.createdAt),
        )}
      />
      <ConsultationMatter
        topic="buddy"
        statementKeys={complaint.statementKeys}
        message={complaint.message}
        messageLineCount={onPress && 2}
      />
      {complaint.reviewedAt ? (
        <Tag
          tone="success"
          icon="checkmark-circle"
          label={joinDetails(t("helpOffice:complaints.reviewed"), complaint.reviewedByName)}
        />
      ) : (
        <Tag tone="warning" icon="pause-circle" label={t("buddyOffice:candidates.suspended")} />
      )}
    </Card>
  );
}
