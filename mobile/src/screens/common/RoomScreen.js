import { useTranslation } from "react-i18next";

import { getAdapters } from "../../adapters/registry";
import StateScreen from "../../components/layout/StateScreen";
import CallStage from "../../components/rooms/CallStage";
import Button from "../../components/ui/Button";
import StateMessage from "../../components/ui/StateMessage";
import { useCall } from "../../hooks/useCall";
import { getErrorMessage, isNetworkError } from "../../utils/errors";

/** Route params: `roomId`, and the `title` of its task or lesson. */
export default function RoomScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { roomId, title } = route.params;
  const call = useCall(roomId);

  if (call.status === "microphone_denied") {
    return (
      <StateScreen title={title}>
        <StateMessage
          icon="mic-off"
          tone="warning"
          title={t("rooms:microphoneDenied.title")}
          message={t("rooms:microphoneDenied.message")}
          actionLabel={t("rooms:openSettings")}
          onAction={getAdapters().appSettings.openAppSettings}
        />
        <Button variant="outline" label={t("common:retry")} onPress={call.rejoin} />
      </StateScreen>
    );
  }

  if (call.status === "failed") {
    return (
      <StateScreen title={title}>
        <StateMessage
          icon="cloud-offline"
          tone="warning"
          title={t("common:needsConnection")}
          message={isNetworkError(call.error) ? t("common:needsConnectionHint") : getErrorMessage(call.error)}
          actionLabel={t("common:retry")}
          onAction={call.rejoin}
        />
      </StateScreen>
    );
  }

  return <CallStage call={call} title={title} onLeave={navigation.goBack} />;
}
