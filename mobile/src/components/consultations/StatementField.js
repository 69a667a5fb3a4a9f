import xor from "lodash/xor";
import { useTranslation } from "react-i18next";

import { useField } from "../../hooks/useField";
import { getTopicStatements } from "../../utils/consultations";
import Field from "../form/Field";
import CheckboxRow from "../ui/CheckboxRow";
import RowGroup from "../ui/RowGroup";

/** The common statements of `topic`. The field `statementKeys` lists the chosen ones. */
export default function StatementField({ topic }) {
  const { t } = useTranslation();
  const { value, onChange, focusRef, error } = useField("statementKeys");
  return (
    <Field label={t("help:statements")} error={error} focusRef={focusRef}>
      <RowGroup>
        {Object.entries(getTopicStatements(topic)).map(([key, text]) => (
          <CheckboxRow
            key={key}
            label={text}
            isChecked={value.includes(key)}
            onChange={() => onChange(xor(value, [key]))}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
