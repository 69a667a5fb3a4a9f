//+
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
          {user.role === "supporter" && renderLink("SupporterProfileForm", "location", t("supportersOffice:profile.title"))}
          <LanguageRow />
          {renderLink("NotificationSettings", "notifications", t("profile:notifications"))}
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
