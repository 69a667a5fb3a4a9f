//+
export default function LanguageRow() {
  const { t, i18n } = useTranslation();
  return <ListRow isCompact icon="language" title={t("common:language")} subtitle={LANGUAGE_ENDONYMS[i18n.language]} onPress={showLanguageMenu} />;
}
