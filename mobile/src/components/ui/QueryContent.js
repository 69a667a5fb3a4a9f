import QueryStatus from "./QueryStatus";

/** Renders `children(data)` once the query has data, and its loading or error state until then. */
export default function QueryContent({ query, skeletonRowCount, children }) {
  return (
    <>
      <QueryStatus query={query} skeletonRowCount={skeletonRowCount} />
      {query.data !== undefined && children(query.data)}
    </>
  );
}
