import { useTranslation } from "react-i18next";

import TextField from "./TextField";

export default function EmailField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t("common:email")}
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
