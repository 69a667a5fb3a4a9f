import { useIsOnline } from "../../hooks/useConnection";
import NeedsConnection from "../ui/NeedsConnection";

import StateScreen from "./StateScreen";

/** Shows the screen in `children` while online, and a "Needs connection" screen otherwise. */
export default function ConnectionGate({ title, children }) {
  if (useIsOnline()) return children;
  return (
    <StateScreen title={title}>
      <NeedsConnection />
    </StateScreen>
  );
}
