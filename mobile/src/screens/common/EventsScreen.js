import { useTranslation } from "react-i18next";

import EventBrowser from "../../components/events/EventBrowser";
import Screen from "../../components/layout/Screen";

export default function EventsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("events:title")}>
      <EventBrowser />
    </Screen>
  );
}
