import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

/** Returns a function that translates a key into `language`, or to null if that equals the interface's text. */
export function useSecondLanguage(language) {
  const { t, i18n } = useTranslation();
  const [loadedLanguage, setLoadedLanguage] = useState(null);

  useEffect(() => {
    if (language) i18n.loadLanguages(language, () => setLoadedLanguage(language));
  }, [i18n, language]);

  const isLoaded = language && (loadedLanguage === language || i18n.hasResourceBundle(language, "domain"));
  return function translateKey(key) {
    const text = isLoaded ? t(key, { lng: language }) : null;
    return text === t(key) ? null : text;
  };
}
