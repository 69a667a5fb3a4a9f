import QueryStatus from "./QueryStatus";

/** Renders `children(data)` once the query has data, and a QueryStatus with `statusProps` until then. */
export default function QueryContent({ query, children, ...statusProps }) {
  return (
    <>
      <QueryStatus query={query} {...statusProps} />
      {query.data !== undefined && children(query.data)}
    </>
  );
}
