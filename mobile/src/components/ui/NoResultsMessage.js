import { useTranslation } from "react-i18next";

import StateMessage from "./StateMessage";

/** The empty state of a searched or filtered list. Without `onClear` it has no action. */
export default function NoResultsMessage({ title, onClear }) {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="search"
      tone="neutral"
      title={title}
      actionLabel={t("common:seeAll")}
      onAction={onClear}
    />
  );
}
