import englishNames from "i18n-iso-countries/langs/en.json";
import japaneseNames from "i18n-iso-countries/langs/ja.json";
import sortBy from "lodash/sortBy";

import i18n from "../i18n";

/** The nationalities of most Specified Skilled Workers, largest first. */
export const LANGUAGE_BY_NATIONALITY = {
  VN: "vi",
  ID: "id",
  MM: "my",
  PH: "fil",
  CN: "zh",
  NP: "ne",
  KH: "km",
  TH: "th",
};

export function getCountryName(code) {
  const { countries } = i18n.language.startsWith("ja") ? japaneseNames : englishNames;
  // An entry is a name or a list of names. The locale files override those that are too formal.
  return i18n.t(`common:countries.${code}`, { defaultValue: [countries[code] ?? code].flat()[0] });
}

export function listCountryOptions() {
  const toOption = (code) => ({ value: code, label: getCountryName(code) });
  const otherCodes = Object.keys(englishNames.countries).filter((code) => !(code in LANGUAGE_BY_NATIONALITY));
  return [
    ...Object.keys(LANGUAGE_BY_NATIONALITY).map(toOption),
    ...sortBy(otherCodes.map(toOption), "label"),
  ];
}
