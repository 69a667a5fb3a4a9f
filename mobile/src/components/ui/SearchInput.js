import { useTranslation } from "react-i18next";

import IconButton from "./IconButton";
import TextBox from "./TextBox";

export default function SearchInput({ label, value, onChange, style }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton variant="plain" icon="close-circle" label={t("common:clear")} onPress={() => onChange("")} />
  );
  return (
    <TextBox
      icon="search"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={200}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value ? clearButton : null}
      style={style}
    />
  );
}
