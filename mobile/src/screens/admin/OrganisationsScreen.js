import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import ListBody from "../../components/layout/ListBody";
import Screen from "../../components/layout/Screen";
import SyncTag from "../../components/outbox/SyncTag";
import Button from "../../components/ui/Button";
import FilterBar from "../../components/ui/FilterBar";
import ListRow from "../../components/ui/ListRow";
import NoResultsMessage from "../../components/ui/NoResultsMessage";
import Row from "../../components/ui/Row";
import RowGroup from "../../components/ui/RowGroup";
import SearchInput from "../../components/ui/SearchInput";
import StateMessage from "../../components/ui/StateMessage";
import Tag from "../../components/ui/Tag";
import { useMissingLeadCount } from "../../hooks/useCompliance";
import { useOrganisations } from "../../hooks/useOrganisations";
import { useSearch } from "../../hooks/useSearch";

export default function OrganisationsScreen({ navigation }) {
  const { t } = useTranslation();
  const [withoutLead, setWithoutLead] = useState(false);
  const [search, searchInputProps] = useSearch();
  const query = useOrganisations({ search, withoutLead });
  const withoutLeadCount = useMissingLeadCount();
  const openForm = () => navigation.navigate("OrganisationForm");

  function renderOrganisation(organisation) {
    const { id, name, supportLead, syncStatus } = organisation;
    const tag = (
      <SyncTag record={organisation}>
        <Tag tone="warning" icon="warning" label={t("adminOffice:organisations.noLead")} />
      </SyncTag>
    );
    return (
      <RowGroup>
        <ListRow
          icon="business"
          title={name}
          subtitle={supportLead && t("adminOffice:organisations.ledBy", { name: supportLead.displayName })}
          trailing={supportLead && !syncStatus ? undefined : tag}
          onPress={() => navigation.navigate("Organisation", { orgId: id })}
        />
      </RowGroup>
    );
  }

  const header = (
    <>
      <Row gap="sm">
        <SearchInput label={t("adminOffice:search")} {...searchInputProps} style={styles.search} />
        <Button icon="add" label={t("common:add")} onPress={openForm} />
      </Row>
      {(withoutLeadCount > 0 || withoutLead) && (
        <FilterBar
          options={[
            { value: false, label: t("workersOffice:filters.all") },
            { value: true, label: t("adminOffice:organisations.noLead") },
          ]}
          value={withoutLead}
          onChange={setWithoutLead}
        />
      )}
    </>
  );
  function clearFilters() {
    searchInputProps.onChange("");
    setWithoutLead(false);
  }

  const empty =
    search || withoutLead ? (
      <NoResultsMessage title={t("adminOffice:noResults")} onClear={clearFilters} />
    ) : (
      <StateMessage
        icon="business"
        message={t("adminOffice:organisations.emptyMessage")}
        actionLabel={t("adminOffice:organisations.add")}
        onAction={openForm}
      />
    );

  return (
    <Screen title={t("adminOffice:organisations.title")} eyebrow={t("adminOffice:console")}>
      <ListBody query={query} header={header} empty={empty} renderRecord={renderOrganisation} />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
