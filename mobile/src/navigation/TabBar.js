import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import CountBadge from "../components/ui/CountBadge";
import Icon from "../components/ui/Icon";
import TabButton from "../components/ui/TabButton";
import Typography from "../components/ui/Typography";
import { colors, radii, spacing } from "../constants/theme";

function TabBadge({ useCount }) {
  return <CountBadge count={useCount()} style={styles.badge} />;
}

function Tab({ route, isSelected, onPress }) {
  const { t } = useTranslation();
  const color = isSelected ? "onPrimary" : "onPrimaryMuted";
  return (
    <TabButton isSelected={isSelected} onPress={onPress} style={styles.tab}>
      {route.isRaised ? (
        <View style={styles.raisedButton}>
          <Icon name={route.icon} size={28} color="onPrimary" />
        </View>
      ) : (
        <Icon name={isSelected ? route.icon : `${route.icon}-outline`} size={24} color={color} />
      )}
      <Typography variant="badge" color={color} isCentered maxFontSizeMultiplier={1.2}>
        {t(route.labelKey)}
      </Typography>
      {route.useBadgeCount && <TabBadge useCount={route.useBadgeCount} />}
    </TabButton>
  );
}

export default function TabBar({ state, navigation, insets, routes }) {
  const tabs = routes.map((route, index) => (
    <Tab
      key={route.name}
      route={route}
      isSelected={state.index === index}
      onPress={() => navigation.navigate(route.name)}
    />
  ));
  const raisedIndex = routes.findIndex((route) => route.isRaised);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      {raisedIndex === -1 ? (
        tabs
      ) : (
        <>
          <View style={styles.side}>{tabs.slice(0, raisedIndex)}</View>
          <View>{tabs[raisedIndex]}</View>
          <View style={styles.side}>{tabs.slice(raisedIndex + 1)}</View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.tabBar,
    borderTopRightRadius: radii.tabBar,
    backgroundColor: colors.primaryDark,
  },
  // Equal sides keep the raised tab centred, whatever the length of the labels.
  side: { flex: 1, flexDirection: "row" },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    minHeight: 56,
    alignItems: "center",
    gap: 2,
    paddingTop: spacing.md,
  },
  raisedButton: {
    width: 60,
    height: 60,
    marginTop: -35,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
    borderRadius: radii.round,
    borderColor: colors.surface,
    backgroundColor: colors.solidGreen,
  },
  badge: { position: "absolute", top: spacing.xs, left: "55%" },
});
