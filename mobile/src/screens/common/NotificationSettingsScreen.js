import xor from "lodash/xor";
import { useTranslation } from "react-i18next";

import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import NotificationPermissionNotice from "../../components/notifications/NotificationPermissionNotice";
import QueryContent from "../../components/ui/QueryContent";
import RowGroup from "../../components/ui/RowGroup";
import SectionHeading from "../../components/ui/SectionHeading";
import SwitchRow from "../../components/ui/SwitchRow";
import Typography from "../../components/ui/Typography";
import { NOTIFICATION_CATEGORIES_BY_ROLE } from "../../constants/notifications";
import { updateNotificationSettings, useNotificationSettings } from "../../hooks/useNotifications";
import { useCurrentUser } from "../../hooks/useSession";

function SettingsRows({ settings }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <>
      <RowGroup>
        {NOTIFICATION_CATEGORIES_BY_ROLE[user.role].map((category) => (
          <SwitchRow
            key={category}
            label={t(`notifications:categories.${category}`)}
            isOn={!settings.mutedCategories.includes(category)}
            onChange={() =>
              updateNotificationSettings(settings, {
                mutedCategories: xor(settings.mutedCategories, [category]),
              })
            }
          />
        ))}
      </RowGroup>
      <Typography variant="secondary">{t("notifications:settings.mutedHint")}</Typography>
      <SectionHeading title={t("notifications:settings.whenClosed")} />
      <RowGroup>
        {user.role !== "admin" && (
          <SwitchRow
            label={t("notifications:settings.reminders")}
            description={t("notifications:settings.remindersHint")}
            isOn={settings.remindersEnabled}
            onChange={(remindersEnabled) => updateNotificationSettings(settings, { remindersEnabled })}
          />
        )}
        <SwitchRow
          label={t("notifications:settings.email")}
          description={user.email ?? t("notifications:settings.noEmail")}
          isOn={settings.emailEnabled}
          onChange={(emailEnabled) => updateNotificationSettings(settings, { emailEnabled })}
        />
      </RowGroup>
      <Typography variant="secondary">{t("notifications:settings.delayHint")}</Typography>
    </>
  );
}

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const query = useNotificationSettings();
  return (
    <Screen title={t("notifications:settings.title")}>
      <ScrollBody>
        <NotificationPermissionNotice />
        <QueryContent query={query}>{(settings) => <SettingsRows settings={settings} />}</QueryContent>
      </ScrollBody>
    </Screen>
  );
}
