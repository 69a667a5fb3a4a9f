import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { updateAccount } from "../../hooks/useAccount";
import { requestConfirmation, showMenu, showSaveToast } from "../../hooks/useFeedback";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";

export default function ContactDetails({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  /** @param {"email" | "phone"} name */
  async function confirmRemoval(name) {
    const isConfirmed = await requestConfirmation({
      title: t(`profile:${name}.removeTitle`),
      message: t(`profile:${name}.removeMessage`),
      confirmLabel: t("profile:remove"),
      isDestructive: true,
    });
    if (isConfirmed) showSaveToast(await updateAccount(user, { [name]: null }));
  }

  function renderRow(name, icon, routeName) {
    const label = t(`common:${name}`);
    const openForm = () => navigation.navigate(routeName);
    const items = [
      { icon: "create", label: t("common:edit"), onPress: openForm },
      { icon: "trash", tone: "danger", label: t("profile:remove"), onPress: () => confirmRemoval(name) },
    ];
    return (
      <ListRow
        isCompact
        icon={icon}
        title={label}
        subtitle={user[name] ?? t("common:notSet")}
        onPress={user[name] ? () => showMenu({ title: label, items }) : openForm}
      />
    );
  }

  return (
    <RowGroup>
      <ListRow
        isCompact
        icon="person"
        title={t("profile:name")}
        subtitle={user.displayName}
        onPress={() => navigation.navigate("ProfileForm")}
      />
      {renderRow("email", "mail", "EmailChange")}
      {renderRow("phone", "call", "ProfileForm")}
    </RowGroup>
  );
}
