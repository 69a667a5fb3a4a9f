import { fetchInviteSheetCounts } from "../api/rosters";

import { useUncachedQuery } from "./useCachedQuery";

export { createInviteSheets } from "../api/rosters";

export const useInviteSheetCounts = () =>
  useUncachedQuery({ queryKey: ["workers", "invite-sheet-counts"], queryFn: fetchInviteSheetCounts });
