import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { updateAccount } from "../../hooks/useAccount";
import { requestConfirmation, showMenu, showSaveToast } from "../../hooks/useFeedback";
import { formatEmail } from "../../utils/emails";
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

  function renderRow(name, value, icon, routeName) {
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
        subtitle={value ?? t("common:notSet")}
        onPress={value ? () => showMenu({ title: label, items }) : openForm}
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
      {renderRow("email", formatEmail(user), "mail", "EmailChange")}
      {renderRow("phone", user.phone, "call", "ProfileForm")}
    </RowGroup>
  );
}
