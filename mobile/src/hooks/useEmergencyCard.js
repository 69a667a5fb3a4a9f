import { fetchEmergencyCard } from "../api/emergencyCard";
import { queryClient } from "../store/queryClient";
import { useCachedQuery } from "./useCachedQuery";

const QUERY_OPTIONS = { queryKey: ["housing", "emergency-card"], queryFn: fetchEmergencyCard };

export const useEmergencyCard = () => useCachedQuery(QUERY_OPTIONS);

export const prefetchEmergencyCard = () => queryClient.fetchQuery(QUERY_OPTIONS);
