import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { queryClient } from "../store/queryClient";
import { isAccessLost } from "../utils/errors";

/** Refetches everything that the focused screen shows. */
export const refetchVisibleQueries = () => queryClient.refetchQueries({ type: "active" });

/** useQuery, stored for offline use, and refetched only while its screen is focused. */
export function useCachedQuery(options) {
  const { data, error, dataUpdatedAt, refetch } = useQuery({ subscribed: useIsFocused(), ...options });
  return { data: isAccessLost(error) ? undefined : data, error, dataUpdatedAt, refetch };
}

/** A query whose result is never written to the phone's storage. */
export const useUncachedQuery = (options) =>
  useCachedQuery({ ...options, persister: undefined, gcTime: 0, subscribed: true });

/** One query result from several. `combineData` runs once all of them have data. */
export function combineQueries(queries, combineData) {
  const hasAllData = queries.every((query) => query.data !== undefined);
  return {
    data: hasAllData ? combineData(...queries.map((query) => query.data)) : undefined,
    error: queries.find((query) => query.error && (hasAllData || query.data === undefined))?.error,
    refetch: refetchVisibleQueries,
  };
}
