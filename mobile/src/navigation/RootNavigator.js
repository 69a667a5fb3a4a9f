import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";

import { useConnectionMonitor } from "../hooks/useConnection";
import { useCurrentUser, useSessionRestore } from "../hooks/useSession";
import SignInScreen from "../screens/auth/SignInScreen";
import CrashScreen from "../screens/common/CrashScreen";
import { reportError } from "../utils/errors";

import CrashBoundary from "./CrashBoundary";
import RoleNavigator from "./RoleNavigator";
import RouteStack from "./RouteStack";

preventAutoHideAsync().catch(reportError);

export default function RootNavigator() {
  const { status, retry } = useSessionRestore();
  const user = useCurrentUser();
  useConnectionMonitor();

  useEffect(() => {
    if (status !== "loading") hideSplashScreen();
  }, [status]);

  if (status === "loading") return null;
  if (status === "error") return <CrashScreen onRetry={retry} />;
  return (
    <CrashBoundary>
      {user ? (
        <RoleNavigator key={user.id} user={user} />
      ) : (
        <RouteStack userRole="anonymous" rootName="SignIn" rootComponent={SignInScreen} />
      )}
    </CrashBoundary>
  );
}
