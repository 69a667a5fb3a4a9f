import { fetchEmergencyCard } from "../api/emergencyCard";
import { prefetchQuery } from "../store/prefetch";

import { useCachedQuery } from "./useCachedQuery";

const QUERY_OPTIONS = { queryKey: ["housing", "emergency-card"], queryFn: fetchEmergencyCard };

export const useEmergencyCard = () => useCachedQuery(QUERY_OPTIONS);

export const prefetchEmergencyCard = () => prefetchQuery(QUERY_OPTIONS);
