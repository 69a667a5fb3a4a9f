import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { DUTY_ICONS } from "../../constants/duties";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";

/** Opens the worker's own job-change case. */
export default function JobChangeShortcut() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon={DUTY_ICONS.job_change}
        tone="job_change"
        title={t("duties:workerNames.job_change")}
        subtitle={t("jobChange:statuses.open")}
        onPress={() => navigation.navigate("Duty", { category: "job_change" })}
      />
    </RowGroup>
  );
}
