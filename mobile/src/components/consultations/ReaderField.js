import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useConsultationReaders } from "../../hooks/useConsultations";
import { useField } from "../../hooks/useField";
import ChoiceField from "../form/ChoiceField";
import AudienceNotice from "../ui/AudienceNotice";
import Notice from "../ui/Notice";

/** Names who will read a confidential record. The field `soleReaderId` narrows two readers to one. */
export default function ReaderField({ workerId }) {
  const { t } = useTranslation();
  const loadedReaders = useConsultationReaders(workerId).data;
  const readers = loadedReaders ?? [];
  const [first, second] = readers.map((reader) => reader.displayName);
  const { value: soleReaderId, onChange } = useField("soleReaderId");

  // A stored or drafted choice may name a former reader, whom the text below would not mention.
  const isChoiceStale = Boolean(soleReaderId && first) && !readers.some(({ id }) => id === soleReaderId);
  useEffect(() => {
    if (isChoiceStale) onChange(null);
  }, [isChoiceStale, onChange]);

  if (loadedReaders?.length === 0) return <Notice tone="warning" message={t("help:readers.none")} />;
  if (!second) {
    const message = first ? t("help:readers.one", { name: first }) : t("help:readers.unknown");
    return <AudienceNotice message={message} />;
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
