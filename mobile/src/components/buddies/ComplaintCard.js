import { useTranslation } from "react-i18next";

import { formatDate } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";
import ConsultationMatter from "../consultations/ConsultationMatter";
import Avatar from "../ui/Avatar";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Tag from "../ui/Tag";
import TitleBlock from "../ui/TitleBlock";

export default function ComplaintCard({ complaint, onPress }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <Row>
        <Avatar name={complaint.supporterName} userId={complaint.supporterId} />
        <TitleBlock
          title={complaint.supporterName}
          subtitle={joinDetails(
            t("helpOffice:complaints.from", { name: complaint.workerName }),
            formatDate(complaint.createdAt),
          )}
        />
        {onPress && <Icon name="chevron-forward" size={18} />}
      </Row>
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
