import Screen from "./Screen";
import ScrollBody from "./ScrollBody";

/** A screen that shows only a loading, empty or error state. */
export default function StateScreen({ title, children }) {
  return (
    <Screen title={title}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
