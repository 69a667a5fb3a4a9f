import { useTranslation } from "react-i18next";

import { showMenu } from "../../hooks/useFeedback";
import { assignColumnField, ROSTER_FIELD_ICONS } from "../../utils/rosters";
import { joinDetails } from "../../utils/text";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";
import SectionHeading from "../ui/SectionHeading";
import Typography from "../ui/Typography";

/** The file's columns and the field that each one fills. */
export default function RosterColumnList({ columns, isBusy, onChange }) {
  const { t } = useTranslation();
  const getTitle = (column) => column.heading || t("rostersOffice:column", { letter: column.letter });

  function chooseField(column) {
    const selectField = (field) => onChange(assignColumnField(columns, column.index, field));
    const fieldItems = Object.entries(ROSTER_FIELD_ICONS).map(([field, icon]) => ({
      label: t(`rostersOffice:fields.${field}`),
      isSelected: field === column.field,
      icon: field === column.field ? "checkmark" : icon,
      onPress: () => selectField(field),
    }));
    const ignoreItem = {
      label: t("rostersOffice:ignore"),
      icon: "eye-off",
      tone: "neutral",
      onPress: () => selectField(null),
    };
    return showMenu({ title: getTitle(column), items: [column.field && ignoreItem, ...fieldItems] });
  }

  const renderColumn = (column) => (
    <ListRow
      key={column.index}
      isCompact
      disabled={isBusy}
      icon={ROSTER_FIELD_ICONS[column.field] ?? "eye-off"}
      tone={column.field ? "info" : "neutral"}
      title={getTitle(column)}
      subtitle={joinDetails(
        column.field && t("rostersOffice:importedAs", { field: t(`rostersOffice:fields.${column.field}`) }),
        column.sample,
      )}
      onPress={() => chooseField(column)}
    />
  );

  const matchedColumns = columns.filter((column) => column.field);
  const ignoredColumns = columns.filter((column) => !column.field);
  return (
    <>
      {matchedColumns.length > 0 && (
        <>
          <SectionHeading title={t("rostersOffice:matchedColumns")} />
          <RowGroup>{matchedColumns.map(renderColumn)}</RowGroup>
        </>
      )}
      {ignoredColumns.length > 0 && (
        <>
          <SectionHeading title={t("rostersOffice:ignoredColumns")} />
          <Typography variant="secondary">{t("rostersOffice:ignoredHint")}</Typography>
          <RowGroup>{ignoredColumns.map(renderColumn)}</RowGroup>
        </>
      )}
    </>
  );
}
