import { FlatList } from "react-native";

import NoResultsMessage from "./NoResultsMessage";
import QueryStatus from "./QueryStatus";

/** The search results in a picker sheet. The end of the list fetches the next page of `query`. */
export default function OptionList({ query, options = query.data, header, emptyTitle, renderOption }) {
  return (
    <FlatList
      data={options ?? []}
      keyboardShouldPersistTaps="handled"
      onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
      ListHeaderComponent={header}
      ListFooterComponent={<QueryStatus query={query} />}
      ListEmptyComponent={query.data && <NoResultsMessage title={emptyTitle} />}
      renderItem={({ item }) => renderOption(item)}
    />
  );
}
