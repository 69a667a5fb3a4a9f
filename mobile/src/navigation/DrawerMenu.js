import { useDrawerStatus } from "@react-navigation/drawer";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import LanguageRow from "../components/profile/LanguageRow";
import SignOutButton from "../components/profile/SignOutButton";
import Avatar from "../components/ui/Avatar";
import HeroPanel from "../components/ui/HeroPanel";
import ListRow from "../components/ui/ListRow";
import Row from "../components/ui/Row";
import RowGroup from "../components/ui/RowGroup";
import TitleBlock from "../components/ui/TitleBlock";
import { colors, spacing } from "../constants/theme";
import { useHasElapsed } from "../hooks/useHasElapsed";
import { useCurrentUser } from "../hooks/useSession";
import { joinDetails } from "../utils/text";

import { openRoute } from "./openRoute";
import ReducedMotionPanel from "./ReducedMotionPanel";
import { getRoleRoutes } from "./roleRoutes";

// The closed drawer renders after the first screen, in time for a swipe.
const RENDER_DELAY_MS = 1500;

export default function DrawerMenu({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const isClosed = useDrawerStatus() === "closed";
  const isMotionReduced = useReducedMotion();
  const isRenderDue = useHasElapsed(RENDER_DELAY_MS);
  if (isClosed && !isRenderDue) return null;

  const { tabRoutes, drawerRoutes } = getRoleRoutes(user.role);

  function renderRoute({ name, icon, labelKey }) {
    const openDestination = () => {
      navigation.closeDrawer();
      openRoute(name);
    };
    return (
      <ListRow
        key={name}
        isCompact
        icon={icon}
        title={t(labelKey)}
        trailing={null}
        onPress={openDestination}
      />
    );
  }

  const menu = (
    <View
      aria-hidden={isClosed}
      style={[styles.drawer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <HeroPanel>
          <Row>
            <Avatar name={user.displayName} userId={user.id} isOnPrimary />
            <TitleBlock
              isOnPrimary
              title={user.displayName}
              subtitle={joinDetails(t(`common:roles.${user.role}`), user.orgName)}
            />
          </Row>
        </HeroPanel>
        <RowGroup>{tabRoutes.map(renderRoute)}</RowGroup>
        <RowGroup>
          {drawerRoutes.map(renderRoute)}
          <LanguageRow trailing={null} />
        </RowGroup>
        <SignOutButton />
      </ScrollView>
    </View>
  );
  return isMotionReduced ? <ReducedMotionPanel>{menu}</ReducedMotionPanel> : menu;
}

const styles = StyleSheet.create({
  drawer: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.md, padding: spacing.lg },
});
