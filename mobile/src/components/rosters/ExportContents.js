import { useTranslation } from "react-i18next";

import Field from "../form/Field";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";

const SHEET_ICONS = {
  workers: "people",
  tasks: "checkbox",
  meetings: "calendar",
  consultations: "hand-left",
  deadlines: "hourglass",
  annual: "document-text",
  compliance: "shield-checkmark",
};

export default function ExportContents({ sheetNames }) {
  const { t } = useTranslation();
  return (
    <Field label={t("exportsOffice:contents")}>
      <RowGroup>
        {sheetNames.map((name) => (
          <ListRow
            key={name}

            icon={SHEET_ICONS[name]}
            title={t(`exportsOffice:sheets.${name}.title`)}
            subtitle={t(`exportsOffice:sheets.${name}.message`)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
