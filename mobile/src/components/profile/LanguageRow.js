import { useTranslation } from "react-i18next";

import { showLanguageMenu } from "../../hooks/useAccount";
import { LANGUAGE_ENDONYMS } from "../../i18n/languages";
import ListRow from "../ui/ListRow";

export default function LanguageRow(rowProps) {
  const { t, i18n } = useTranslation();
  return (
    <ListRow
      {...rowProps}
      isCompact
      icon="language"
      title={t("common:language")}
      subtitle={LANGUAGE_ENDONYMS[i18n.language]}
      onPress={showLanguageMenu}
    />
  );
}
