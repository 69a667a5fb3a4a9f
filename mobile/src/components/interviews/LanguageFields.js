import { useTranslation } from "react-i18next";

import { INTERVIEW_MAX_NAME_LENGTH } from "../../constants/interviews";
import { LANGUAGES } from "../../i18n/languages";
import SelectField from "../form/SelectField";
import TextField from "../form/TextField";

/** The `language` and `interpreterName` fields, whose names start with `namePrefix`. */
export default function LanguageFields({ namePrefix = "", hint }) {
  const { t } = useTranslation();
  return (
    <>
      <SelectField
        name={`${namePrefix}language`}
        label={t("common:language")}
        hint={hint}
        options={LANGUAGES.map((value) => ({ value, label: t(`common:languages.${value}`) }))}
      />
      <TextField
        name={`${namePrefix}interpreterName`}
        isOptional
        label={t("interviews:interpreter")}
        maxLength={INTERVIEW_MAX_NAME_LENGTH}
      />
    </>
  );
}
