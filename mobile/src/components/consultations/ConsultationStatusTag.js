import { useTranslation } from "react-i18next";

import SyncTag from "../outbox/SyncTag";
import Tag from "../ui/Tag";

const STATUS_STYLES = {
  open: { icon: "time", tone: "warning" },
  answered: { icon: "chatbubble-ellipses", tone: "info" },
  resolved: { icon: "checkmark-circle", tone: "success" },
};

export default function ConsultationStatusTag({ consultation }) {
  const { t } = useTranslation();
  return (
    <SyncTag record={consultation}>
      <Tag {...STATUS_STYLES[consultation.status]} label={t(`help:statuses.${consultation.status}`)} />
    </SyncTag>
  );
}
