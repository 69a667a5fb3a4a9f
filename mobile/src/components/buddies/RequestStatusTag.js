import { useTranslation } from "react-i18next";

import SyncTag from "../outbox/SyncTag";
import Tag from "../ui/Tag";

const STATUS_STYLES = {
  pending: { icon: "time", tone: "warning" },
  accepted: { icon: "checkmark-circle", tone: "success" },
  declined: { icon: "close-circle", tone: "neutral" },
  cancelled: { icon: "remove-circle", tone: "neutral" },
  done: { icon: "checkmark-done", tone: "info" },
};

export default function RequestStatusTag({ request }) {
  const { t } = useTranslation();
  return (
    <SyncTag record={request}>
      <Tag {...STATUS_STYLES[request.status]} label={t(`buddy:statuses.${request.status}`)} />
    </SyncTag>
  );
}
