import { useTranslation } from "react-i18next";

import { getAdapters } from "../../adapters/registry";
import { MAX_VIDEO_PARTICIPANT_COUNT } from "../../constants/calls";
import Notice from "../ui/Notice";

export default function CallNotices({ call }) {
  const { t } = useTranslation();
  return (
    <>
      {call.status === "reconnecting" && (
        <Notice tone="warning" icon="cloud-offline" message={t("rooms:reconnecting")} />
      )}
      {call.isAudioOnly && (
        <Notice icon="people" message={t("rooms:tooManyForVideo", { limit: MAX_VIDEO_PARTICIPANT_COUNT })} />
      )}
      {call.isCameraDenied && !call.isAudioOnly && (
        <Notice
          tone="warning"
          icon="videocam-off"
          message={t("rooms:cameraDenied")}
          actionLabel={t("rooms:openSettings")}
          onAction={getAdapters().appSettings.openAppSettings}
        />
      )}
    </>
  );
}
