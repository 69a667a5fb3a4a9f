import { useTranslation } from "react-i18next";

import { refetchVisibleQueries } from "../../hooks/useCachedQuery";
import { getErrorMessage, isNetworkError } from "../../utils/errors";

import NeedsConnection from "./NeedsConnection";
import Notice from "./Notice";
import Skeleton from "./Skeleton";
import StateMessage from "./StateMessage";

/**
 * A query's loading or error state. An error is only a notice over cached data, or with `isInline`, which
 * is for a query that fills one section of a screen.
 */
export default function QueryStatus({ query: { data, error }, isInline, skeletonShape, skeletonRowCount }) {
  const { t } = useTranslation();
  const hasData = data !== undefined;
  const retryProps = { actionLabel: t("common:retry"), onAction: refetchVisibleQueries };

  if (!error) return hasData ? null : <Skeleton shape={skeletonShape} rowCount={skeletonRowCount} />;
  if (isNetworkError(error)) {
    // Over cached data, SyncStrip reports the lost connection.
    return hasData ? null : <NeedsConnection isInline={isInline} onRetry={refetchVisibleQueries} />;
  }
  if (hasData || isInline) return <Notice tone="danger" message={getErrorMessage(error)} {...retryProps} />;
  return (
    <StateMessage
      icon="alert-circle"
      tone="danger"
      title={t("common:loadFailed")}
      message={getErrorMessage(error)}
      {...retryProps}
    />
  );
}
