import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useCaseloadWarnings } from "../../hooks/useDeadlines";
import Notice from "../ui/Notice";

/** Warns the support lead or an admin. Renders nothing for other staff, or if no caseload exceeds a limit. */
export default function CaseloadNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useCaseloadWarnings().data?.staff?.length;
  if (!count) return null;
  return (
    <Notice
      tone="warning"
      message={t("deadlinesOffice:caseloads.warning", { count })}
      actionLabel={t("deadlinesOffice:caseloads.title")}
      onAction={() => navigation.navigate("Caseloads")}
    />
  );
}
