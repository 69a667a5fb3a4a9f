import { useTranslation } from "react-i18next";

import SyncTag from "../outbox/SyncTag";
import Tag from "../ui/Tag";

const STATUS_STYLES = {
  pending: { tone: "warning", icon: "time" },
  approved: { tone: "success", icon: "checkmark-circle" },
  rejected: { tone: "neutral", icon: "close-circle" },
  revoked: { tone: "danger", icon: "ban" },
};

export default function ApprovalStatusTag({ supporter }) {
  const { t } = useTranslation();
  const status = supporter.approvalStatus;
  return (
    <SyncTag record={supporter}>
      <Tag {...STATUS_STYLES[status]} label={t(`supportersOffice:statuses.${status}`)} />
    </SyncTag>
  );
}
