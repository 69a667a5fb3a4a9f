import { Pressable, StyleSheet } from "react-native";

import { getAdapters } from "../../adapters/registry";
import { useAsyncAction } from "../../hooks/useFeedback";
import i18n from "../../i18n";
import { reportError } from "../../utils/errors";

/**
 * The base of every control. An async `onPress` ignores further taps until it settles, and its failure
 * appears in a toast. `children` may be a function of that busy state.
 */
export default function Touchable({ onPress, hasHaptics, style, children, ...pressableProps }) {
  const [handlePress, isBusy] = useAsyncAction(() => {
    if (hasHaptics) getAdapters().haptics.playSelectionFeedback().catch(reportError);
    return onPress();
  });
  return (
    <Pressable
      role="button"
      accessibilityLanguage={i18n.language}
      {...pressableProps}
      aria-busy={pressableProps["aria-busy"] || isBusy}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {typeof children === "function" ? children(isBusy) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
