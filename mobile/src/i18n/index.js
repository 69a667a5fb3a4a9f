import "intl-pluralrules";

import { createInstance } from "i18next";

import { CATALOG_LOADERS } from "./catalogs";
import { FALLBACK_LANGUAGE, getDeviceLanguage } from "./languages";

/** An i18next backend that evaluates a language's bundled files when the language is first used. */
const bundleBackend = {
  type: "backend",
  read(language, namespace, callback) {
    callback(null, CATALOG_LOADERS[language]?.()[namespace] ?? {});
  },
};

const i18n = createInstance().use(bundleBackend);

i18n.init({
  lng: getDeviceLanguage(),
  fallbackLng: { "ja-x-easy": ["ja", FALLBACK_LANGUAGE], default: [FALLBACK_LANGUAGE] },
  ns: Object.keys(CATALOG_LOADERS[FALLBACK_LANGUAGE]()),
  defaultNS: "common",
  initAsync: false,
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

export default i18n;
