import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useSelfChecks } from "../../hooks/useSelfChecks";
import { getMeetingUrgency } from "../../utils/meetingDue";
import SyncTag from "../outbox/SyncTag";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";

/** Invites the worker to answer the self-check, from 14 days before their meeting is due. */
export default function SelfCheckCard({ worker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selfCheck = useSelfChecks(worker.id).data?.[0];
  const isOpen = ["due_soon", "overdue"].includes(getMeetingUrgency(worker.meetingDueDate));
  if (!isOpen && !selfCheck) return null;
  return (
    <RowGroup>
      <ListRow
        icon={selfCheck ? "checkmark-circle" : "clipboard"}
        tone={selfCheck ? "success" : "warning"}
        title={t("interviews:selfCheck.title")}
        subtitle={t(selfCheck ? "interviews:selfCheck.answered" : "interviews:selfCheck.invitation")}
        trailing={selfCheck?.syncStatus && <SyncTag record={selfCheck} />}
        onPress={() => navigation.navigate("SelfCheck")}
      />
    </RowGroup>
  );
}
