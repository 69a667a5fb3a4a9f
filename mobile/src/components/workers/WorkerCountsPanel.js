import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../hooks/useConnection";
import { useOutboxEntries } from "../../hooks/useOutbox";
import HeroMetrics from "../ui/HeroMetrics";
import HeroPanel from "../ui/HeroPanel";
import Typography from "../ui/Typography";

export default function WorkerCountsPanel({ counts = {}, onSelectFilter }) {
  const { t } = useTranslation();
  const isAwaitingSync = useOutboxEntries().some((entry) => entry.status === "pending");
  const isOnline = useIsOnline();
  const buildMetric = (filter, value, color) => ({
    label: filter === "all" ? t("workersOffice:total") : t(`workersOffice:filters.${filter}`),
    value,
    color,
    onPress: () => onSelectFilter(filter),
  });
  return (
    <HeroPanel>
      <HeroMetrics
        metrics={[
          buildMetric("all", counts.all),
          buildMetric("overdue", counts.overdue, "onPrimaryDanger"),
          buildMetric("due_soon", counts.dueSoon, "onPrimaryWarning"),
          buildMetric("to_report", counts.toReport),
        ]}
      />
      {isAwaitingSync && !isOnline && (
        <Typography variant="secondary" color="onPrimaryMuted" isCentered>
          {t("workersOffice:countsPending")}
        </Typography>
      )}
    </HeroPanel>
  );
}
