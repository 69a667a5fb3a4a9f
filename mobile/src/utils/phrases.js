import PHRASES from "../constants/phrases.json";
import i18n from "../i18n";

import { matchesSearch } from "./search";

export const PHRASE_SITUATIONS = [...new Set(PHRASES.map((phrase) => phrase.situation))];

export const findPhrase = (phraseId) => PHRASES.find((phrase) => phrase.id === phraseId);

export const getPhraseMeaning = (phrase) => i18n.t(`phrases:meanings.${phrase.id}`);

/** `filter` is a situation or "favourites". A non-empty `search` covers every phrase instead. */
export function listPhrases({ filter, search, favouriteIds }) {
  return PHRASES.filter((phrase) => {
    if (search) {
      const texts = [phrase.japanese, phrase.kana, phrase.romaji, getPhraseMeaning(phrase)];
      return texts.some((text) => matchesSearch(text, search));
    }
    return filter === "favourites" ? favouriteIds.includes(phrase.id) : phrase.situation === filter;
  });
}
