import { useTranslation } from "react-i18next";

import StateMessage from "./StateMessage";

export default function NeedsConnection({ onRetry }) {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="cloud-offline"
      tone="warning"
      title={t("common:needsConnection")}
      message={t("common:needsConnectionHint")}
      actionLabel={t("common:retry")}
      onAction={onRetry}
    />
  );
}
