import { useTranslation } from "react-i18next";

import { refetchVisibleQueries } from "../../hooks/useCachedQuery";
import { getErrorMessage, isNetworkError } from "../../utils/errors";
import NeedsConnection from "./NeedsConnection";
import Notice from "./Notice";
import SkeletonRows from "./SkeletonRows";
import StateMessage from "./StateMessage";

/** A query's loading or error state. Over cached data, a failed refresh is only a notice. */
export default function QueryStatus({ query: { data, error }, skeletonRowCount }) {
  const { t } = useTranslation();
  const retryProps = { actionLabel: t("common:retry"), onAction: refetchVisibleQueries };
  if (data !== undefined) {
    return error && !isNetworkError(error) ? (
      <Notice tone="danger" message={getErrorMessage(error)} {...retryProps} />
    ) : null;
  }
  if (!error) return <SkeletonRows rowCount={skeletonRowCount} />;
  if (isNetworkError(error)) return <NeedsConnection onRetry={refetchVisibleQueries} />;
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
