import { useTranslation } from "react-i18next";

import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import ListRow from "../../components/ui/ListRow";
import RowGroup from "../../components/ui/RowGroup";
import { DUTY_CATEGORIES, DUTY_ICONS } from "../../constants/duties";
import { getTemplateText, listTemplateKeys } from "../../utils/tasks";

/** Route params, both optional and passed on to the form: `workerId` and `date`. */
export default function TaskTemplatesScreen({ route, navigation }) {
  const { t } = useTranslation();
  const templates = DUTY_CATEGORIES.flatMap((category) =>
    listTemplateKeys(category).map((templateKey) => ({ category, templateKey })),
  );
  function renderTemplate(template) {
    const title = getTemplateText(template, "title");
    const dutyName = t(`duties:staffNames.${template.category}`);
    return (
      <ListRow
        key={`${template.category}.${template.templateKey}`}
        icon={DUTY_ICONS[template.category]}
        tone={template.category}
        title={title}
        subtitle={dutyName !== title && dutyName}
        onPress={() => navigation.replace("TaskCreate", { ...route.params, ...template })}
      />
    );
  }

  return (
    <Screen title={t("tasks:chooseTemplate")} eyebrow={t("tasks:new")}>
      <ScrollBody>
        <RowGroup>{templates.map(renderTemplate)}</RowGroup>
      </ScrollBody>
    </Screen>
  );
}
