import { useTranslation } from "react-i18next";

import Tag from "../ui/Tag";

/** The "pending sync" or "not saved" tag of a record that has one, and `children` otherwise. */
export default function SyncTag({ record, children = null }) {
  const { t } = useTranslation();
  if (record.syncStatus === "pending")
    return <Tag tone="warning" icon="cloud-upload" label={t("outbox:pending")} />;
  if (record.syncStatus === "failed")
    return <Tag tone="danger" icon="alert-circle" label={t("outbox:failed")} />;
  return children;
}
