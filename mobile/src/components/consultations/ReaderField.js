import { useTranslation } from "react-i18next";

import { useConsultationReaders } from "../../hooks/useConsultations";
import ChoiceField from "../form/ChoiceField";
import Notice from "../ui/Notice";

/** Names who will read a confidential record. The field `soleReaderId` narrows two readers to one. */
export default function ReaderField({ workerId }) {
  const { t } = useTranslation();
  const readers = useConsultationReaders(workerId).data ?? [];
  const [first, second] = readers.map((reader) => reader.displayName);

  if (!second) {
    const message = first ? t("help:readers.one", { name: first }) : t("help:readers.unknown");
    return <Notice tone="neutral" icon="eye-outline" message={message} />;
  }
  const options = [
    { value: null, label: t("help:readers.both", { first, second }) },
    ...readers.map(({ id, displayName }) => ({
      value: id,
      label: t("help:readers.only", { name: displayName }),
    })),
  ];
  return (
    <ChoiceField
      name="soleReaderId"
      label={t("help:readers.label")}
      hint={t("help:readers.hint")}
      options={options}
    />
  );
}
