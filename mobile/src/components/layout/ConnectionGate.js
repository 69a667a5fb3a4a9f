import { useIsOnline } from "../../hooks/useConnection";
import NeedsConnection from "../ui/NeedsConnection";
import Screen from "./Screen";
import ScrollBody from "./ScrollBody";

/** Shows the screen in `children` while online, and a "Needs connection" screen otherwise. */
export default function ConnectionGate({ title, children }) {
  if (useIsOnline()) return children;
  return (
    <Screen title={title}>
      <ScrollBody>
        <NeedsConnection />
      </ScrollBody>
    </Screen>
  );
}
