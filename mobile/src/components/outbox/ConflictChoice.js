import { useTranslation } from "react-i18next";

import { keepLocalValues, keepServerValues } from "../../hooks/useOutbox";
import i18n from "../../i18n";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import DetailRow from "../ui/DetailRow";
import RowGroup from "../ui/RowGroup";

function formatValue(value) {
  if (typeof value === "boolean") return i18n.t(value ? "common:yes" : "common:no");
  if (value && typeof value === "object") return Object.values(value).map(formatValue).join(", ");
  return String(value ?? "");
}

/** Shows both values of each field that someone else changed, and lets the user choose. */
export default function ConflictChoice({ entry }) {
  const { t } = useTranslation();
  return (
    <>
      {Object.entries(entry.error.currentValues).map(([name, serverValue]) => (
        <RowGroup key={name}>
          <DetailRow label={t("outbox:conflict.mine")} value={formatValue(entry.body[name])} />
          <DetailRow label={t("outbox:conflict.theirs")} value={formatValue(serverValue)} />
        </RowGroup>
      ))}
      <ButtonRow>
        <Button label={t("outbox:conflict.keepMine")} onPress={() => keepLocalValues(entry)} />
        <Button
          variant="outline"
          label={t("outbox:conflict.keepTheirs")}
          onPress={() => keepServerValues(entry)}
        />
      </ButtonRow>
    </>
  );
}
