import { buildUpdateMutation } from "../api/mutations";
import i18n from "../i18n";
import { INTERFACE_LANGUAGES, LANGUAGE_ENDONYMS } from "../i18n/languages";
import { showMenu } from "../store/dialog";
import { submitMutation } from "../store/outboxActions";
import { session$ } from "../store/session";
import { setDeviceLanguage } from "../store/settings";

/** The owner's edit of their account always wins, so the request carries no base values. */
export function updateAccount({ id }, values, formContext) {
  const mutation = buildUpdateMutation("me", { id }, values);
  return submitMutation({ ...mutation, path: "/me", title: i18n.t("common:accountSettings") }, formContext);
}

async function changeLanguage(language) {
  await setDeviceLanguage(language);
  const user = session$.user.peek();
  if (user) await updateAccount(user, { language });
  return language;
}

/** Resolves to the chosen language, or to undefined if the menu was dismissed. */
export function showLanguageMenu() {
  return showMenu({
    title: i18n.t("common:language"),
    items: INTERFACE_LANGUAGES.map((language) => ({
      label: LANGUAGE_ENDONYMS[language],

      isSelected: language === i18n.language,
      onPress: () => changeLanguage(language),
    })),
  });
}
