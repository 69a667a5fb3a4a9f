import { RefreshControl, ScrollView } from "react-native";

import { pageContentStyle } from "../../constants/layout";
import { refetchVisibleQueries } from "../../hooks/useCachedQuery";
import { useAsyncAction } from "../../hooks/useFeedback";

/** The scrolling content of a Screen. `isRefreshable` enables pull to refresh. */
export default function ScrollBody({ isRefreshable, children }) {
  const [refresh, isRefreshing] = useAsyncAction(refetchVisibleQueries);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={pageContentStyle}
      refreshControl={
        isRefreshable ? <RefreshControl refreshing={isRefreshing} onRefresh={refresh} /> : undefined
      }
    >
      {children}
    </ScrollView>
  );
}
