import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import MenuButton from "../layout/MenuButton";

export default function CaseMenuButton({ worker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buildItem = (routeName, icon, label) => ({
    icon,
    label,
    onPress: () => navigation.navigate(routeName, { workerId: worker.id }),
  });
  const items = [
    buildItem("WorkerDetails", "id-card", t("workers:details")),
    buildItem("WorkerForm", "create", t("workers:form.editTitle")),
    worker.isActive && buildItem("WorkerInvite", "qr-code", t("workers:invite.title")),
  ];
  return <MenuButton title={worker.displayName} items={items} />;
}
