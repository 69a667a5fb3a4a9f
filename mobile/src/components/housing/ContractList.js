import { useTranslation } from "react-i18next";

import DutyStatusTag from "../tasks/DutyStatusTag";
import CheckboxRow from "../ui/CheckboxRow";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";
import Tag from "../ui/Tag";

const CONTRACT_ICONS = { bankDone: "card", phoneDone: "phone-portrait", utilitiesDone: "flash" };

/** With `onChange(values)`, each contract is a checkbox. */
export default function ContractList({ housing, onChange }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {Object.entries(CONTRACT_ICONS).map(([name, icon]) =>
        onChange ? (
          <CheckboxRow
            key={name}
            label={t(`housing:contracts.${name}`)}
            isChecked={housing[name]}
            onChange={(isDone) => onChange({ [name]: isDone })}
          />
        ) : (
          <ListRow
            key={name}
            isCompact
            icon={icon}
            tone="housing"
            title={t(`housing:contracts.${name}`)}
            trailing={
              housing[name] ? (
                <DutyStatusTag status="done" />
              ) : (
                <Tag tone="neutral" icon="time" label={t("housing:notYet")} />
              )
            }
          />
        ),
      )}
    </RowGroup>
  );
}
