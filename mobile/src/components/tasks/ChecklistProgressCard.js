import { useTranslation } from "react-i18next";

import { countChecklistProgress } from "../../utils/checklist";
import Card from "../ui/Card";
import Row from "../ui/Row";
import SegmentedBar from "../ui/SegmentedBar";
import Typography from "../ui/Typography";

export default function ChecklistProgressCard({ checklist }) {
  const { t } = useTranslation();
  const { doneCount, activeCount, totalCount } = countChecklistProgress(checklist);
  return (
    <Card>
      <Row isSpread>
        <Typography variant="cardTitle">
          {t("duties:checklist.progress", { doneCount, totalCount })}
        </Typography>
        <Typography variant="secondary">{t("duties:checklist.free")}</Typography>
      </Row>
      <SegmentedBar
        segments={[
          { value: doneCount, color: "solidGreen" },
          { value: activeCount, color: "primaryLight" },
          { value: totalCount - doneCount - activeCount, color: "border" },
        ]}
      />
    </Card>
  );
}
