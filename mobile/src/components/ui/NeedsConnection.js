import { useTranslation } from "react-i18next";

import Notice from "./Notice";
import StateMessage from "./StateMessage";

export default function NeedsConnection({ isInline, onRetry }) {
  const { t } = useTranslation();
  const sharedProps = {
    icon: "cloud-offline",
    tone: "warning",
    actionLabel: t("common:retry"),
    onAction: onRetry,
  };
  if (isInline) return <Notice {...sharedProps} message={t("common:needsConnection")} />;
  return (
    <StateMessage
      {...sharedProps}
      title={t("common:needsConnection")}
      message={t("common:needsConnectionHint")}
    />
  );
}
