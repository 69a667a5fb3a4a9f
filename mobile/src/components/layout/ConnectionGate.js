import StateScreen from "./StateScreen";
import { useIsOnline } from "../../hooks/useConnection";
import NeedsConnection from "../ui/NeedsConnection";

/** Shows the screen in `children` while online, and a "Needs connection" screen otherwise. */
export default function ConnectionGate({ title, children }) {
  if (useIsOnline()) return children;
  return (
    <StateScreen title={title}>
      <NeedsConnection />
    </StateScreen>
  );
}
