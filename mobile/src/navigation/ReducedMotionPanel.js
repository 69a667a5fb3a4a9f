import { useDrawerProgress } from "@react-navigation/drawer";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

const MIN_VISIBLE_PROGRESS = 0.98;

/** The drawer has no option to disable its slide, so this hides `children` while the drawer moves. */
export default function ReducedMotionPanel({ children }) {
  const progress = useDrawerProgress();
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: progress.get() < MIN_VISIBLE_PROGRESS ? 0 : 1,
  }));
  return <Animated.View style={[styles.panel, visibilityStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ panel: { flex: 1 } });
