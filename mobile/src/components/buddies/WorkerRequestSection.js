import { useTranslation } from "react-i18next";

import { useAccompanyRequests } from "../../hooks/useAccompanyRequests";
import { isRequestOpen } from "../../utils/buddies";
import { countDaysUntil } from "../../utils/dates";
import QueryContent from "../ui/QueryContent";

import RequestSection from "./RequestSection";

/** A worker's accompaniment requests that are still open or whose day has not passed. */
export default function WorkerRequestSection({ workerId }) {
  const { t } = useTranslation();
  const isCurrent = (request) => isRequestOpen(request) || countDaysUntil(request.date) >= 0;
  return (
    <QueryContent query={useAccompanyRequests(workerId)} isInline skeletonRowCount={1}>
      {(requests) => <RequestSection title={t("buddy:requests")} requests={requests.filter(isCurrent)} />}
    </QueryContent>
  );
}
