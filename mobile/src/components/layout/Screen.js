import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors } from "../../constants/theme";
import { useIsTabScreen } from "../../hooks/useIsTabScreen";
import SyncStrip from "../outbox/SyncStrip";

import ScreenFooter from "./ScreenFooter";
import TitleBar from "./TitleBar";

/**
 * The frame of every screen: safe areas, title bar, sync strip and an optional fixed `footer`.
 * A screen without a `title` draws its own header, as the home screens do.
 */
export default function Screen({ title, eyebrow, headerAction, footer, children }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  // The tab bar covers the bottom inset of a tab screen.
  const paddingBottom = useIsTabScreen() ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, footer && styles.surface, { paddingBottom }]}>
      {isFocused && <StatusBar style="dark" />}
      <View style={[title !== undefined && styles.surface, { paddingTop: insets.top }]}>
        {title !== undefined && <TitleBar title={title} eyebrow={eyebrow} action={headerAction} />}
      </View>
      <SyncStrip />
      <View style={styles.screen}>{children}</View>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  surface: { backgroundColor: colors.surface },
});
