import { useTranslation } from "react-i18next";

import Tag from "../ui/Tag";

export default function UserStatusTag({ user }) {
  const { t } = useTranslation();
  if (!user.isActive) return <Tag tone="neutral" icon="ban" label={t("adminOffice:users.deactivated")} />;
  if (!user.firstSignedInAt) return <Tag icon="mail" label={t("adminOffice:users.invited")} />;
  return <Tag tone="success" icon="checkmark-circle" label={t("adminOffice:users.active")} />;
}
