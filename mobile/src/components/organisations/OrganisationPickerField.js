import { useTranslation } from "react-i18next";

import { useField } from "../../hooks/useField";
import { useOrganisation } from "../../hooks/useOrganisations";
import SheetPickerField from "../form/SheetPickerField";

import OrganisationSheet from "./OrganisationSheet";

/** The field's value is an organisation's id, or null. */
export default function OrganisationPickerField({ name }) {
  const { t } = useTranslation();
  const { value, onChange, focusRef, error } = useField(name);
  const organisation = useOrganisation(value).data;
  return (
    <SheetPickerField
      label={t("adminOffice:organisation")}
      text={organisation?.name}
      error={error}
      focusRef={focusRef}
      renderSheet={(closeSheet) => (
        <OrganisationSheet onSelect={({ id }) => onChange(id)} onClose={closeSheet} />
      )}
    />
  );
}
