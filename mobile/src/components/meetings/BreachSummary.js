import { useTranslation } from "react-i18next";

import { BREACH_ACTIONS, listActionFields } from "../../utils/breachForm";
import { formatFullDate } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";
import DetailRow from "../ui/DetailRow";
import RowGroup from "../ui/RowGroup";
import SectionHeading from "../ui/SectionHeading";

export default function BreachSummary({ report }) {
  const { t } = useTranslation();

  function describeAction(action) {
    const status = report[`${action}Status`];
    const details = listActionFields(report, action).map((name) =>
      name.endsWith("Date") ? formatFullDate(report[name]) : report[name],
    );
    return status && joinDetails(t(`domain:breachActionStatuses.${status}`), ...details);
  }

  return (
    <>
      <SectionHeading title={t("interviewsOffice:breach.title")} />
      <RowGroup>
        <DetailRow label={t("interviewsOffice:breach.date")} value={formatFullDate(report.breachDate)} />
        {BREACH_ACTIONS.map((action) => (
          <DetailRow
            key={action}
            label={t(`interviewsOffice:breach.actions.${action}`)}
            value={describeAction(action)}
          />
        ))}
      </RowGroup>
    </>
  );
}
