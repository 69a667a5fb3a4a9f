import { fetchPrintableDocument } from "../api/printing";

import { useUncachedQuery } from "./useCachedQuery";

export function usePrintableDocument(path) {
  return useUncachedQuery({
    queryKey: ["printing", path],
    queryFn: () => fetchPrintableDocument(path),
    // The server audits every rendering, so a loaded document is never refetched.
    staleTime: (query) => (query.state.data ? "static" : 0),
  });
}
