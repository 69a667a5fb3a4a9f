import { useTranslation } from "react-i18next";

import { useReadinessSummary } from "../../hooks/useInspection";
import HeroPanel from "../ui/HeroPanel";
import SegmentedBar from "../ui/SegmentedBar";
import Typography from "../ui/Typography";

export default function ReadinessPanel() {
  const { t } = useTranslation();
  const { readyCount, workerCount } = useReadinessSummary().data ?? {};
  if (workerCount === 0) return null;
  return (
    <HeroPanel>
      <Typography color="onPrimaryMuted">{t("recordsOffice:readiness.complete")}</Typography>
      <Typography variant="display" color="onPrimary">
        {workerCount ? t("recordsOffice:readiness.readyCount", { readyCount, workerCount }) : "–"}
      </Typography>
      <SegmentedBar
        segments={[
          { value: readyCount, color: "onPrimarySuccess" },
          { value: workerCount - readyCount, color: "onPrimaryWarning" },
        ]}
      />
    </HeroPanel>
  );
}
