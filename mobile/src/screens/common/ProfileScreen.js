import { useTranslation } from "react-i18next";

import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import FailedChanges from "../../components/outbox/FailedChanges";
import AddEmailNotice from "../../components/profile/AddEmailNotice";
import ContactDetails from "../../components/profile/ContactDetails";
import LanguageRow from "../../components/profile/LanguageRow";
import ProfilePanel from "../../components/profile/ProfilePanel";
import SignOutButton from "../../components/profile/SignOutButton";
import ListRow from "../../components/ui/ListRow";
import RowGroup from "../../components/ui/RowGroup";
import SectionHeading from "../../components/ui/SectionHeading";
import { downloadAccountData, useProfile } from "../../hooks/useProfile";

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useProfile();
  const renderLink = (routeName, icon, title, tone) => (
    <ListRow isCompact icon={icon} tone={tone} title={title} onPress={() => navigation.navigate(routeName)} />
  );

  return (
    <Screen title={t("profile:title")}>
      <ScrollBody isRefreshable>
        <ProfilePanel user={user} />
        <FailedChanges recordId={user.id} />
        <AddEmailNotice />
        <SectionHeading title={t("profile:contactDetails")} />
        <ContactDetails user={user} />
        <SectionHeading title={t("profile:settings")} />
        <RowGroup>
          {user.role === "supporter" &&
            renderLink("SupporterProfileForm", "location", t("supportersOffice:profile.title"))}
          <LanguageRow />
          {renderLink("NotificationSettings", "notifications", t("notifications:settings.title"))}
          {renderLink("Devices", "phone-portrait", t("profile:devices.title"))}
        </RowGroup>
        <SectionHeading title={t("profile:yourData")} />
        <RowGroup>
          <ListRow isCompact icon="download" title={t("profile:download")} onPress={downloadAccountData} />
          {renderLink("AccountDeletion", "trash", t("profile:deletion.title"), "danger")}
        </RowGroup>
        <SignOutButton />
      </ScrollBody>
    </Screen>
  );
}
