import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import CaseloadNotice from "../../components/deadlines/CaseloadNotice";
import DeadlineNotice from "../../components/deadlines/DeadlineNotice";
import ListBody from "../../components/layout/ListBody";
import Screen from "../../components/layout/Screen";
import AddEmailNotice from "../../components/profile/AddEmailNotice";
import ImportRosterButton from "../../components/rosters/ImportRosterButton";
import Button from "../../components/ui/Button";
import NoResultsMessage from "../../components/ui/NoResultsMessage";
import Row from "../../components/ui/Row";
import SearchInput from "../../components/ui/SearchInput";
import StateMessage from "../../components/ui/StateMessage";
import WorkerCard from "../../components/workers/WorkerCard";
import WorkerCountsPanel from "../../components/workers/WorkerCountsPanel";
import WorkerFilterBar from "../../components/workers/WorkerFilterBar";
import { useSearch } from "../../hooks/useSearch";
import { useCurrentUser } from "../../hooks/useSession";
import { useWorkerCounts, useWorkers } from "../../hooks/useWorkers";

const DEFAULT_FILTERS = { filter: "all" };
const VISIBLE_CARD_COUNT = 4;

export default function WorkersScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [search, searchInputProps] = useSearch();
  const query = useWorkers({ ...filters, search });
  const counts = useWorkerCounts().data;
  const isFiltered = search || filters.filter !== "all" || filters.assignedStaffId || filters.employerName;
  const isNewOrganisation = query.data?.length === 0 && counts?.all === 0 && !counts.departed && !isFiltered;

  const changeFilters = (changes) => setFilters({ ...filters, ...changes });
  const openWorkerForm = () => navigation.navigate("WorkerForm");

  function clearFilters() {
    setFilters(DEFAULT_FILTERS);
    searchInputProps.onChange("");
  }

  const notices = (
    <>
      <DeadlineNotice />
      <CaseloadNotice />
      <AddEmailNotice />
    </>
  );

  const header = (
    <>
      <WorkerCountsPanel counts={counts} onSelectFilter={(filter) => setFilters({ filter })} />
      {notices}
      <Row gap="sm">
        <SearchInput label={t("workersOffice:search")} {...searchInputProps} style={styles.search} />
        <Button icon="person-add" label={t("common:add")} onPress={openWorkerForm} />
      </Row>
      <WorkerFilterBar filters={filters} onChange={changeFilters} />
    </>
  );
  const empty = isFiltered ? (
    <NoResultsMessage title={t("workersOffice:noResults")} onClear={clearFilters} />
  ) : (
    <>
      <StateMessage
        icon="people"
        message={t("workersOffice:empty.message")}
        actionLabel={t(counts?.departed ? "workersOffice:form.addTitle" : "workersOffice:empty.action")}
        onAction={openWorkerForm}
      />
      <ImportRosterButton />
    </>
  );

  return (
    <Screen title={t("workersOffice:title")} eyebrow={filters.employerName ?? user.orgName}>
      <ListBody
        query={query}
        header={isNewOrganisation ? notices : header}
        empty={empty}
        initialRowCount={VISIBLE_CARD_COUNT}
        renderRecord={(worker) => <WorkerCard worker={worker} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
