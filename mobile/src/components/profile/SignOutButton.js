//+
export default function SignOutButton() {
  const { t } = useTranslation();
  return <Button variant="dangerTonal" icon="log-out-outline" label={t("auth:signOut.action")} onPress={confirmSignOut} />;
}
