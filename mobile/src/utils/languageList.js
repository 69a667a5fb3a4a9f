import i18n from "../i18n";
import { joinDetails } from "./text";

export const formatLanguageList = (languages) =>
  joinDetails(...languages.map((language) => i18n.t(`common:languages.${language}`)));
