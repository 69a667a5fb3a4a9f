import "intl-pluralrules";

import { createInstance } from "i18next";
import once from "lodash/once";

import { CATALOG_LOADERS } from "./catalogs";
import { FALLBACK_LANGUAGE, getDeviceLanguage } from "./languages";

// Each language is a getter, so its bundled files are evaluated when the first message is read from it.
const resources = Object.defineProperties(
  {},
  Object.fromEntries(
    Object.entries(CATALOG_LOADERS).map(([language, loadCatalog]) => [
      language,
      { get: once(loadCatalog), enumerable: true },
    ]),
  ),
);

const i18n = createInstance();

i18n.init({
  lng: getDeviceLanguage(),
  fallbackLng: { "ja-x-easy": ["ja", FALLBACK_LANGUAGE], default: [FALLBACK_LANGUAGE] },
  resources,
  ns: "common",
  defaultNS: "common",
  initAsync: false,
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

export default i18n;
