import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useField } from "../../hooks/useField";
import { useOrganisation } from "../../hooks/useOrganisations";
import Field from "../form/Field";
import PickerTrigger from "../form/PickerTrigger";
import InputBox from "../ui/InputBox";
import OrganisationSheet from "./OrganisationSheet";

/** The field's value is an organisation's id, or null. */
export default function OrganisationPickerField({ name }) {
  const { t } = useTranslation();
  const { value, onChange, focusRef, error } = useField(name);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const organisation = useOrganisation(value).data;
  const label = t("adminOffice:organisation");
  return (
    <Field label={label} error={error} focusRef={focusRef}>
      <InputBox isInvalid={Boolean(error)}>
        <PickerTrigger label={label} text={organisation?.name} onPress={() => setIsSheetVisible(true)} />
      </InputBox>
      {isSheetVisible && (
        <OrganisationSheet onSelect={({ id }) => onChange(id)} onClose={() => setIsSheetVisible(false)} />
      )}
    </Field>
  );
}
