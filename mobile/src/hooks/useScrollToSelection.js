import { useEffect, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

// The visible width of the option after the selected one.
const TRAILING_MARGIN = 64;

/**
 * Keeps the option with `selectedValue` visible in a horizontal ScrollView that spans the window.
 * Each option passes its layout event to `recordOptionLayout`.
 */
export function useScrollToSelection(selectedValue) {
  const isMotionReduced = useReducedMotion();
  const windowWidth = useWindowDimensions().width;
  const scrollViewRef = useRef(null);
  const [rightEdges, setRightEdges] = useState({});
  const scrollOffset = Math.max(0, (rightEdges[selectedValue] ?? 0) + TRAILING_MARGIN - windowWidth);

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [selectedValue, scrollOffset, isMotionReduced]);

  function recordOptionLayout(value, { nativeEvent: { layout } }) {
    setRightEdges((edges) => ({ ...edges, [value]: layout.x + layout.width }));
  }

  return { scrollViewRef, recordOptionLayout };
}
