import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ToastContainer from "react-native-toast-notifications";

import { colors, radii, spacing } from "../../constants/theme";
import { isLatestToast, toastRef } from "../../store/toast";

import Icon from "./Icon";
import Typography from "./Typography";

const TOAST_DURATION_MS = 4000;
const TAB_BAR_CLEARANCE = 96;
const ICONS = {
  success: { name: "checkmark-circle", color: "onPrimarySuccess" },
  warning: { name: "time", color: "onPrimaryWarning" },
  danger: { name: "alert-circle", color: "onPrimaryDanger" },
};

function renderToast({ id, type, message }) {
  if (!isLatestToast(id)) return null;
  return (
    <View role="status" style={styles.toast}>
      <Icon {...ICONS[type]} />
      <Typography color="onPrimary">{message}</Typography>
    </View>
  );
}

export default function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <ToastContainer
      ref={toastRef}
      duration={TOAST_DURATION_MS}
      offsetBottom={bottom + TAB_BAR_CLEARANCE}
      animationType="zoom-in"
      animationDuration={isMotionReduced ? 0 : undefined}
      swipeEnabled={false}
      renderToast={renderToast}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: "90%",
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    pointerEvents: "none",
  },
});
