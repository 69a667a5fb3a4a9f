import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createDrawerNavigator } from "@react-navigation/drawer";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useCurrentUser } from "../hooks/useSession";
import { useSessionSync } from "../hooks/useSessionSync";
import ApprovalWaitingScreen from "../screens/supporter/ApprovalWaitingScreen";

import DrawerMenu from "./DrawerMenu";
import { getRoleRoutes } from "./roleRoutes";
import RouteStack from "./RouteStack";
import TabBar from "./TabBar";

const Drawer = createDrawerNavigator();
const Tabs = createBottomTabNavigator();

function TabNavigator() {
  const { tabRoutes } = getRoleRoutes(useCurrentUser().role);
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} routes={tabRoutes} />}
    >
      {tabRoutes.map(({ name, getComponent }) => (
        <Tabs.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
}

function DrawerNavigator() {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Drawer.Navigator
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        drawerStyle: styles.drawer,
        // ReducedMotionPanel would hide the menu during a swipe.
        swipeEnabled: !isMotionReduced,
        overlayAccessibilityLabel: t("common:close"),
      }}
      drawerContent={(props) => <DrawerMenu {...props} />}
    >
      <Drawer.Screen name="Tabs" component={TabNavigator} />
    </Drawer.Navigator>
  );
}

// A component of its own, so that its state changes do not re-render the navigators.
function SessionSync({ user }) {
  useSessionSync(user);
  return null;
}

/** A stack whose first screen is a drawer around the bottom tabs of the user's role. */
export default function RoleNavigator({ user }) {
  const isAwaitingApproval = user.role === "supporter" && !user.approved;
  return (
    <>
      <RouteStack
        key={isAwaitingApproval}
        userRole={user.role}
        rootName="Main"
        rootComponent={isAwaitingApproval ? ApprovalWaitingScreen : DrawerNavigator}
      />
      <SessionSync user={user} />
    </>
  );
}

// DrawerMenu draws the background.
const styles = StyleSheet.create({ drawer: { width: "88%", backgroundColor: "transparent" } });
