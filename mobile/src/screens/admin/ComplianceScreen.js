import { useState } from "react";
import { useTranslation } from "react-i18next";

import ComplianceTableRow from "../../components/compliance/ComplianceTableRow";
import ComplianceTotalsPanel from "../../components/compliance/ComplianceTotalsPanel";
import CaseloadNotice from "../../components/deadlines/CaseloadNotice";
import ListBody from "../../components/layout/ListBody";
import Screen from "../../components/layout/Screen";
import OrganisationSheet from "../../components/organisations/OrganisationSheet";
import AddEmailNotice from "../../components/profile/AddEmailNotice";
import Chip from "../../components/ui/Chip";
import FilterBar from "../../components/ui/FilterBar";
import StateMessage from "../../components/ui/StateMessage";
import { useComplianceRows, useComplianceTotals } from "../../hooks/useCompliance";
import { useOrganisations } from "../../hooks/useOrganisations";

const FILTERS = ["overdue", "due_soon"];

export default function ComplianceScreen({ navigation }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState("overdue");
  const [organisation, setOrganisation] = useState(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const query = useComplianceRows({ filter, orgId: organisation?.id });
  const totals = useComplianceTotals(organisation?.id).data;
  const hasNoOrganisations = useOrganisations().data?.length === 0;
  // "On track" is chosen in the totals panel, and has a chip only while it is selected.
  const filters = [...new Set([...FILTERS, filter])];

  const header = (
    <>
      <ComplianceTotalsPanel totals={totals} onSelectFilter={setFilter} />
      <CaseloadNotice />
      <AddEmailNotice />
      <FilterBar
        options={filters.map((value) => ({ value, label: t(`adminOffice:compliance.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      >
        <Chip
          role="button"
          trailingIcon="chevron-down"
          label={organisation?.name ?? t("adminOffice:organisation")}
          isSelected={Boolean(organisation)}
          onPress={() => setIsSheetVisible(true)}
        />
      </FilterBar>
    </>
  );
  const empty = hasNoOrganisations ? (
    <StateMessage
      icon="business"
      message={t("adminOffice:organisations.emptyMessage")}
      actionLabel={t("adminOffice:organisations.add")}
      onAction={() => navigation.navigate("OrganisationForm")}
    />
  ) : (
    <StateMessage
      icon="shield-checkmark"
      tone={filter === "on_track" ? "neutral" : "success"}
      title={t(`adminOffice:compliance.empty.${filter}`)}
    />
  );

  return (
    <Screen
      title={t("adminOffice:compliance.title")}
      eyebrow={organisation?.name ?? t("adminOffice:organisations.all")}
    >
      <ListBody
        query={query}
        header={header}
        empty={empty}
        renderRecord={(row, index) => (
          <ComplianceTableRow
            row={row}
            isFirst={index === 0}
            isLast={index === query.data.length - 1}
            onPress={() => navigation.navigate("ComplianceDetail", { workerId: row.id })}
          />
        )}
      />
      {isSheetVisible && (
        <OrganisationSheet hasAllOption onSelect={setOrganisation} onClose={() => setIsSheetVisible(false)} />
      )}
    </Screen>
  );
}
