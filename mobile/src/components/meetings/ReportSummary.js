import { useTranslation } from "react-i18next";

import { formatFullDate } from "../../utils/formatDates";
import FailedChanges from "../outbox/FailedChanges";
import DetailRow from "../ui/DetailRow";
import RowGroup from "../ui/RowGroup";
import SectionHeading from "../ui/SectionHeading";

import BreachSummary from "./BreachSummary";

export default function ReportSummary({ report }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t("meetings:report.title")} />
      <FailedChanges recordId={report.id} />
      <RowGroup>
        <DetailRow label={t("meetings:report.authority")} value={report.authority} />
        {report.status === "filed" && (
          <DetailRow label={t("meetings:report.filedAt")} value={formatFullDate(report.filedAt)} />
        )}
        <DetailRow label={t("meetings:fields.summary")} value={report.summary} />
        {report.noReportReason ? (
          <DetailRow label={t("meetings:report.noReportReason")} value={report.noReportReason} />
        ) : null}
      </RowGroup>
      {report.isBreach && <BreachSummary report={report} />}
    </>
  );
}
