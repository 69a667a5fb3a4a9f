import { FlatList, StyleSheet, View } from "react-native";

import { pageContentStyle } from "../../constants/layout";
import { spacing } from "../../constants/theme";
import { refetchVisibleQueries } from "../../hooks/useCachedQuery";
import { useAsyncAction } from "../../hooks/useFeedback";
import QueryStatus from "../ui/QueryStatus";
import Skeleton from "../ui/Skeleton";

/**
 * The virtualised content of a Screen, for a useRecordList `query`. It loads further pages on scroll and
 * shows the loading and error states, or the `empty` element, below `header`. A null `onRefresh` disables
 * pull to refresh. The first frame renders `initialRowCount` rows.
 */
export default function ListBody({
  query,
  header,
  empty,
  renderRecord,
  initialRowCount = 8,
  onRefresh = refetchVisibleQueries,
}) {
  const [refresh, isRefreshing] = useAsyncAction(onRefresh);
  const hasHeader = header || query.error || !query.data?.length;
  return (
    <FlatList
      data={query.data ?? []}
      keyExtractor={(record) => record.id}
      renderItem={({ item, index }) => renderRecord(item, index)}
      ListHeaderComponent={
        hasHeader ? (
          <View style={styles.header}>
            {header}
            <QueryStatus query={query} skeletonShape="cards" />
            {query.data?.length === 0 && empty}
          </View>
        ) : null
      }
      ListFooterComponent={query.hasNextPage && !query.error ? <Skeleton shape="cards" rowCount={1} /> : null}
      onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
      refreshing={isRefreshing}
      onRefresh={onRefresh && refresh}
      initialNumToRender={initialRowCount}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={pageContentStyle}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
