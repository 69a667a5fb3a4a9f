import { useNavigation } from "@react-navigation/native";
import pickBy from "lodash/pickBy";
import { useTranslation } from "react-i18next";

import FormScreen from "../../components/form/FormScreen";
import SelectField from "../../components/form/SelectField";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import QueryStatus from "../../components/ui/QueryStatus";
import { saveOrganisation, useOrganisation } from "../../hooks/useOrganisations";
import { useRecordForm, useSnapshot } from "../../hooks/useRecordForm";
import { useOrganisationStaff } from "../../hooks/useUsers";

function SupportLeadField({ orgId }) {
  const { t } = useTranslation();
  const query = useOrganisationStaff(orgId);
  const activeStaff = query.data?.filter((member) => member.isActive);
  if (!activeStaff) return <QueryStatus query={query} isInline skeletonRowCount={1} />;
  if (activeStaff.length === 0) return null;
  return (
    <SelectField
      name="supportLeadId"
      label={t("adminOffice:supportLead")}
      hint={t("adminOffice:organisations.leadHint")}
      options={activeStaff.map(({ id, displayName }) => ({ value: id, label: displayName }))}
    />
  );
}

function OrganisationForm({ currentOrganisation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useSnapshot(currentOrganisation);
  const form = useRecordForm({
    schemaName: "OrganisationCreate",
    defaultValues: { name: organisation?.name ?? "", supportLeadId: organisation?.supportLeadId ?? null },
    onSave: (values, formContext) => saveOrganisation(organisation, pickBy(values), formContext),
    onSaved: organisation
      ? undefined
      : ({ recordId }) => navigation.replace("Organisation", { orgId: recordId }),
  });
  return (
    <FormScreen
      form={form}
      title={t(organisation ? "adminOffice:organisations.edit" : "adminOffice:organisations.add")}
      audience={t("adminOffice:organisations.audience")}
    >
      <TextField
        name="name"
        label={t("adminOffice:organisations.name")}
        hint={t("adminOffice:organisations.nameHint")}
        autoCapitalize="words"
      />
      {organisation && <SupportLeadField orgId={organisation.id} />}
    </FormScreen>
  );
}

export default function OrganisationFormScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate
      skeletonShape="form"
      query={useOrganisation(route.params?.orgId)}
      title={t("adminOffice:organisations.edit")}
    >
      {(organisation) => <OrganisationForm currentOrganisation={organisation} />}
    </QueryGate>
  );
}
