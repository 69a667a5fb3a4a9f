import { useTranslation } from "react-i18next";

import { JOB_CHANGE_STATUS_TAGS } from "../../constants/jobChange";
import { formatFullDate } from "../../utils/formatDates";
import SyncTag from "../outbox/SyncTag";
import Card from "../ui/Card";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import Tag from "../ui/Tag";
import TitleBlock from "../ui/TitleBlock";
import Typography from "../ui/Typography";

/** `children` are the staff's actions. */
export default function JobChangeSummary({ jobChange, children }) {
  const { t } = useTranslation();
  const { reason, reasonDetails, status, createdAt, leaveDaysGranted } = jobChange;
  return (
    <Card>
      <Row isSpread>
        <TitleBlock
          title={t(`jobChange:reasons.${reason}`)}
          subtitle={t("jobChange:openedOn", { date: formatFullDate(createdAt) })}
        />
        <SyncTag record={jobChange}>
          <Tag {...JOB_CHANGE_STATUS_TAGS[status]} label={t(`jobChange:statuses.${status}`)} />
        </SyncTag>
      </Row>
      {reasonDetails ? <Typography>{reasonDetails}</Typography> : null}
      <Notice icon="calendar" message={t("jobChange:leaveDays", { count: leaveDaysGranted })} />
      {children}
    </Card>
  );
}
