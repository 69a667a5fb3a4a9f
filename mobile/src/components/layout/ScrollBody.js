import { RefreshControl, ScrollView } from "react-native";

import { pageContentStyle } from "../../constants/layout";
import { refetchVisibleQueries } from "../../hooks/useCachedQuery";
import { useAsyncAction } from "../../hooks/useFeedback";

/**
 * The scrolling content of a Screen. `isRefreshable` enables pull to refresh.
 * It is focusable so that a keyboard can scroll a screen that has no controls.
 */
export default function ScrollBody({ isRefreshable, children }) {
  const [refresh, isRefreshing] = useAsyncAction(refetchVisibleQueries);
  return (
    <ScrollView
      tabIndex={0}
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
