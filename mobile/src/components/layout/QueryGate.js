import QueryStatus from "../ui/QueryStatus";

import StateScreen from "./StateScreen";

/** Shows a loading or error screen until the query has data, then the screen that `children(data)` returns. */
export default function QueryGate({ query, title, skeletonShape = "detail", children }) {
  if (query.data !== undefined) return children(query.data);
  return (
    <StateScreen title={title}>
      <QueryStatus query={query} skeletonShape={skeletonShape} />
    </StateScreen>
  );
}
