import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { useCurrentUser } from "../../hooks/useSession";
import { getNow } from "../../utils/clock";
import NotificationBell from "../notifications/NotificationBell";
import HeroPanel from "../ui/HeroPanel";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Typography from "../ui/Typography";

function getGreetingKey() {
  const hour = getNow().getHours();
  if (hour < 4 || hour >= 18) return "home:greetings.evening";
  return hour < 11 ? "home:greetings.morning" : "home:greetings.afternoon";
}

/** The header of a home screen. `caption` names the user's organisation or area. */
export default function GreetingPanel({ caption, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <HeroPanel>
      <Row style={styles.toolbar}>
        <IconButton
          variant="onPrimary"
          icon="menu"
          label={t("common:menu")}
          onPress={navigation.openDrawer}
        />
        {caption ? (
          <View style={styles.caption}>
            <Typography variant="badge" color="onPrimary" numberOfLines={1}>
              {caption}
            </Typography>
          </View>
        ) : null}
        <NotificationBell variant="onPrimary" />
      </Row>
      <View>
        <Typography color="onPrimaryMuted">{t(getGreetingKey())}</Typography>
        <Typography role="heading" variant="hero" color="onPrimary" numberOfLines={3}>
          {t("common:politeName", { name: user.displayName })}
        </Typography>
      </View>
      {children}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: "space-between" },
  caption: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.lightOverlay,
  },
});
