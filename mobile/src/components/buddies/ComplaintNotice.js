import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useBuddyComplaints } from "../../hooks/useBuddyComplaints";
import Notice from "../ui/Notice";

/** Tells an admin that complaints about supporters await review. */
export default function ComplaintNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useBuddyComplaints(false).data?.length) return null;
  return (
    <Notice
      tone="warning"
      icon="flag"
      message={t("helpOffice:complaints.notice")}
      actionLabel={t("common:view")}
      onAction={() => navigation.navigate("BuddyComplaints")}
    />
  );
}
