import i18n from "../i18n";

import { joinDetails } from "./text";

export const getLanguageLabel = (language) => i18n.t(`common:languages.${language}`);

export const formatLanguageList = (languages) => joinDetails(...languages.map(getLanguageLabel));
