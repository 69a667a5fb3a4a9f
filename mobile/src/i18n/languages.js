import { getLocales } from "expo-localization";

import { CATALOG_LOADERS } from "./catalogs";

export const FALLBACK_LANGUAGE = "en";

/** Every language that a user can have, under its own name. */
export const LANGUAGE_ENDONYMS = {
  ja: "日本語",
  "ja-x-easy": "やさしい にほんご",
  en: "English",
  vi: "Tiếng Việt",
  id: "Bahasa Indonesia",
  my: "မြန်မာ",
  fil: "Filipino",
  zh: "简体中文",
  ne: "नेपाली",
  km: "ខ្មែរ",
  th: "ไทย",
};

export const LANGUAGES = Object.keys(LANGUAGE_ENDONYMS);

export const INTERFACE_LANGUAGES = LANGUAGES.filter((language) => language in CATALOG_LOADERS);

export function getDeviceLanguage() {
  const deviceLanguages = getLocales().map((locale) => locale.languageCode);
  return deviceLanguages.find((language) => INTERFACE_LANGUAGES.includes(language)) ?? FALLBACK_LANGUAGE;
}
