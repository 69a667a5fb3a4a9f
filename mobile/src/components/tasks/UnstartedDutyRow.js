import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { DUTY_ICONS } from "../../constants/duties";
import { showMenu } from "../../hooks/useFeedback";
import { getTemplateText, listTemplateKeys } from "../../utils/tasks";
import ListRow from "../ui/ListRow";
import Tag from "../ui/Tag";

/** Offers the duty's templates, and the two ways to settle it without a task. */
export default function UnstartedDutyRow({ worker, category }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`duties:staffNames.${category}`);

  function showOptions() {
    const params = { workerId: worker.id, category };
    const templateItems = listTemplateKeys(category).map((templateKey) => ({
      label: getTemplateText({ category, templateKey }, "title"),
      icon: DUTY_ICONS[category],
      tone: category,
      onPress: () => navigation.navigate("TaskCreate", { ...params, templateKey }),
    }));
    const buildOverrideItem = (kind, icon) =>
      category !== "meeting" && {
        label: t(`duties:override.kinds.${kind}`),
        icon,
        tone: "neutral",
        onPress: () => navigation.navigate("DutyOverrideForm", { ...params, kind }),
      };
    return showMenu({
      title,
      items: [
        ...templateItems,
        buildOverrideItem("completed_earlier", "checkmark-done"),
        buildOverrideItem("not_applicable", "remove-circle"),
      ],
    });
  }

  return (
    <ListRow
      icon={DUTY_ICONS[category]}
      tone={category}
      title={title}
      subtitle={t("duties:nothingOffered")}
      trailing={<Tag icon="add" label={t("duties:schedule")} />}
      onPress={showOptions}
    />
  );
}
