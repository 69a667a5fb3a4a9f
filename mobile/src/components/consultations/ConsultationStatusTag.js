import { useTranslation } from "react-i18next";

import { hasNoReader } from "../../utils/consultations";
import SyncTag from "../outbox/SyncTag";
import Tag from "../ui/Tag";

const STATUS_STYLES = {
  open: { icon: "time", tone: "warning" },
  answered: { icon: "chatbubble-ellipses", tone: "info" },
  resolved: { icon: "checkmark-circle", tone: "success" },
  no_reader: { icon: "alert-circle", tone: "danger" },
};

export default function ConsultationStatusTag({ consultation }) {
  const { t } = useTranslation();
  const needsReader = consultation.status !== "resolved" && hasNoReader(consultation);
  const status = needsReader ? "no_reader" : consultation.status;
  return (
    <SyncTag record={consultation}>
      <Tag {...STATUS_STYLES[status]} label={t(`help:statuses.${status}`)} />
    </SyncTag>
  );
}
