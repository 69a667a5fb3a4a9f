import { useDrawerStatus } from "@react-navigation/drawer";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Avatar from "../components/ui/Avatar";
import Button from "../components/ui/Button";
import HeroPanel from "../components/ui/HeroPanel";
import ListRow from "../components/ui/ListRow";
import Row from "../components/ui/Row";
import RowGroup from "../components/ui/RowGroup";
import TitleBlock from "../components/ui/TitleBlock";
import { colors, spacing } from "../constants/theme";
import { showLanguageMenu } from "../hooks/useAccount";
import { confirmSignOut } from "../hooks/useAuth";
import { useCurrentUser } from "../hooks/useSession";
import { LANGUAGE_ENDONYMS } from "../i18n/languages";
import { joinDetails } from "../utils/text";
import { openRoute } from "./openRoute";
import { getRoleRoutes } from "./roleRoutes";

export default function DrawerMenu({ navigation }) {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const isClosed = useDrawerStatus() === "closed";
  const { tabRoutes, drawerRoutes } = getRoleRoutes(user.role);

  function renderRoute({ name, icon, labelKey }) {
    const openDestination = () => {
      navigation.closeDrawer();
      openRoute(name);
    };
    return <ListRow key={name} isCompact icon={icon} title={t(labelKey)} onPress={openDestination} />;
  }

  return (
    <View
      aria-hidden={isClosed}
      style={[styles.drawer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <HeroPanel>
          <Row>
            <Avatar name={user.displayName} isOnPrimary />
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
          <ListRow
            isCompact
            icon="language"
            title={t("common:language")}
            subtitle={LANGUAGE_ENDONYMS[i18n.language]}
            onPress={showLanguageMenu}
          />
        </RowGroup>
        <Button
          variant="dangerTonal"
          icon="log-out-outline"
          label={t("auth:signOut.action")}
          onPress={confirmSignOut}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.md, padding: spacing.lg },
});
