import { useEffect, useRef, useState } from "react";

import { Call, INITIAL_CALL_STATE } from "../store/call/Call";

/** Joins the room while the component is mounted. Returns the Call's state and its controls. */
export function useCall(roomId) {
  const callRef = useRef(null);
  // A new object starts a new Call with that media state.
  const [initialMediaState, setInitialMediaState] = useState({});
  const [state, setState] = useState(INITIAL_CALL_STATE);

  useEffect(() => {
    const call = new Call(roomId, setState);
    callRef.current = call;
    call.start(initialMediaState).catch((error) => call.fail(error));
    return () => call.close();
  }, [roomId, initialMediaState]);

  const { isMicrophoneOn, isCameraOn, isCameraDenied } = state;
  return {
    ...state,
    setMediaState: (changes) => callRef.current.setMediaState(changes),
    flipCamera: () => callRef.current.flipCamera(),
    rejoin: () => setInitialMediaState({ isMicrophoneOn, isCameraOn: isCameraOn || isCameraDenied }),
  };
}
