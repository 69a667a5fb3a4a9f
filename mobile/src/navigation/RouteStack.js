import { createStackNavigator } from "@react-navigation/stack";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { colors } from "../constants/theme";

import { getRoleRoutes } from "./roleRoutes";

const Stack = createStackNavigator();

// A screen opened with other params is another screen, so it never inherits form state.
const getScreenId = ({ params }) => JSON.stringify(params);

/** The stack screens of `userRole`, over one root screen. */
export default function RouteStack({ userRole, rootName, rootComponent }) {
  const motionOptions = useReducedMotion() ? { animation: "none" } : {};
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card, ...motionOptions }}>
      <Stack.Screen name={rootName} component={rootComponent} />
      {getRoleRoutes(userRole).stackRoutes.map(({ name, getComponent }) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} getId={getScreenId} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, backgroundColor: colors.background } });
