import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import CandidateCard from "../../components/buddies/CandidateCard";
import ListBody from "../../components/layout/ListBody";
import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import Chip from "../../components/ui/Chip";
import NoResultsMessage from "../../components/ui/NoResultsMessage";
import Notice from "../../components/ui/Notice";
import Row from "../../components/ui/Row";
import SearchInput from "../../components/ui/SearchInput";
import StateMessage from "../../components/ui/StateMessage";
import WorkerPickerField from "../../components/workers/WorkerPickerField";
import { proposeBuddyPair, useActivePair, useBuddyCandidates } from "../../hooks/useBuddyPairs";
import { useSearch } from "../../hooks/useSearch";
import { useWorker } from "../../hooks/useWorkers";
import { UserFacingError } from "../../utils/errors";

function CandidateList({ initialWorker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { workers: initialWorker ? [initialWorker] : [] } });
  const workerId = useWatch({ control: form.control, name: "workers" })[0]?.id;
  const workerLanguage = useWorker(workerId).data?.language;
  const activePair = useActivePair(workerId);
  const [matchesLanguage, setMatchesLanguage] = useState(false);
  const [isUnpaired, setIsUnpaired] = useState(false);
  const [search, searchInputProps] = useSearch();
  const query = useBuddyCandidates({ search, isUnpaired, language: matchesLanguage && workerLanguage });

  async function proposeCandidate(candidate) {
    if (!workerId) throw new UserFacingError(t("helpOffice:workerRequired"));
    await proposeBuddyPair(workerId, candidate.id);
    navigation.popTo("BuddyPairing", { workerId });
  }

  const header = (
    <FormProvider {...form}>
      <WorkerPickerField name="workers" isSingle label={t("workersOffice:worker")} />
      {activePair && (
        <Notice
          tone="warning"
          message={t("buddyOffice:candidates.currentBuddy", { name: activePair.supporterName })}
        />
      )}
      <SearchInput label={t("buddyOffice:candidates.search")} {...searchInputProps} />
      <Row gap="sm" isWrapping>
        <Chip
          role="checkbox"
          label={t("buddyOffice:pairing.none")}
          isSelected={isUnpaired}
          onPress={() => setIsUnpaired(!isUnpaired)}
        />
        {workerLanguage && (
          <Chip
            role="checkbox"
            icon="language"
            label={t(`common:languages.${workerLanguage}`)}
            isSelected={matchesLanguage}
            onPress={() => setMatchesLanguage(!matchesLanguage)}
          />
        )}
      </Row>
    </FormProvider>
  );
  function clearFilters() {
    searchInputProps.onChange("");
    setIsUnpaired(false);
    setMatchesLanguage(false);
  }

  const empty =
    search || isUnpaired || matchesLanguage ? (
      <NoResultsMessage title={t("buddyOffice:candidates.noResults")} onClear={clearFilters} />
    ) : (
      <StateMessage icon="heart" message={t("buddyOffice:candidates.empty")} />
    );

  return (
    <Screen title={t("buddyOffice:candidates.title")}>
      <ListBody
        query={query}
        header={header}
        empty={empty}
        renderRecord={(candidate) => (
          <CandidateCard candidate={candidate} onPropose={() => proposeCandidate(candidate)} />
        )}
      />
    </Screen>
  );
}

export default function BuddyCandidatesScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate
      skeletonShape="cards"
      query={useWorker(route.params?.workerId)}
      title={t("buddyOffice:candidates.title")}
    >
      {(worker) => <CandidateList initialWorker={worker} />}
    </QueryGate>
  );
}
