import { useSelector } from "@legendapp/state/react";
import { useEffect, useEffectEvent } from "react";

import { isSocketConnected$, subscribeToSocketEvent } from "../api/socket";

export const useIsSocketConnected = () => useSelector(isSocketConnected$);

/** Calls `listener(payload)` for each `event` on the signed-in user's socket. */
export function useSocketEvent(event, listener) {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => subscribeToSocketEvent(event, (payload) => handleEvent(payload)), [event]);
}
