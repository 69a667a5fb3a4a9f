import { useTranslation } from "react-i18next";

/** Returns a function that translates a key into `language`, or to null if that equals the interface's text. */
export function useSecondLanguage(language) {
  const { t } = useTranslation();
  return function translateKey(key) {
    const text = language ? t(key, { lng: language }) : null;
    return text === t(key) ? null : text;
  };
}
