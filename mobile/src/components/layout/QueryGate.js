import QueryStatus from "../ui/QueryStatus";
import Screen from "./Screen";
import ScrollBody from "./ScrollBody";

/** Shows a loading or error screen until the query has data, then the screen that `children(data)` returns. */
export default function QueryGate({ query, title, children }) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <ScrollBody>
        <QueryStatus query={query} />
      </ScrollBody>
    </Screen>
  );
}
