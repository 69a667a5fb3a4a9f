//+
/** Suggests an email address to a user who has none. */
export default function AddEmailNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useCurrentUser().email) return null;
  return <Notice icon="mail" message={t("profile:email.suggestion")} actionLabel={t("profile:email.add")} onAction={() => navigation.navigate("EmailChange")} />;
}
