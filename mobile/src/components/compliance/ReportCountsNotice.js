import { useTranslation } from "react-i18next";

import Notice from "../ui/Notice";

export default function ReportCountsNotice({ totals }) {
  const { t } = useTranslation();
  if (!totals?.pendingReports && !totals?.filedReports) return null;
  const counts = { pendingCount: totals.pendingReports, filedCount: totals.filedReports };
  return (
    <Notice tone="neutral" icon="flag-outline" message={t("adminOffice:compliance.reportCounts", counts)} />
  );
}
