import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFavouritePhrases } from "../../hooks/useFavouritePhrases";
import { useIsJapaneseVoiceMissing } from "../../hooks/useSpeech";
import { listPhrases, PHRASE_SITUATIONS } from "../../utils/phrases";
import ListBody from "../layout/ListBody";
import FilterBar from "../ui/FilterBar";
import Notice from "../ui/Notice";
import SearchInput from "../ui/SearchInput";
import StateMessage from "../ui/StateMessage";

import PhraseCard from "./PhraseCard";

/** The phrases are part of the app, so the list works offline. */
export default function PhraseList({ header }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(PHRASE_SITUATIONS[0]);
  const [search, setSearch] = useState("");
  const { favouriteIds, toggleFavourite } = useFavouritePhrases();
  const isVoiceMissing = useIsJapaneseVoiceMissing();
  const filterOptions = [
    { value: "favourites", label: t("phrases:favourites") },
    ...PHRASE_SITUATIONS.map((value) => ({ value, label: t(`phrases:situations.${value}`) })),
  ];

  function selectFilter(value) {
    setFilter(value);
    setSearch("");
  }

  return (
    <ListBody
      query={{ data: listPhrases({ filter, search, favouriteIds }) }}
      onRefresh={null}
      renderRecord={(phrase) => (
        <PhraseCard
          phrase={phrase}
          isFavourite={favouriteIds.includes(phrase.id)}
          onToggleFavourite={() => toggleFavourite(phrase.id)}
        />
      )}
      header={
        <>
          {header}
          <SearchInput label={t("phrases:search")} value={search} onChange={setSearch} />
          <FilterBar options={filterOptions} value={search ? null : filter} onChange={selectFilter} />
          {isVoiceMissing && <Notice tone="warning" icon="volume-mute" message={t("phrases:noVoice")} />}
        </>
      }
      empty={
        <StateMessage
          icon={search ? "search" : "star"}
          message={t(search ? "phrases:noResults" : "phrases:noFavourites")}
        />
      }
    />
  );
}
