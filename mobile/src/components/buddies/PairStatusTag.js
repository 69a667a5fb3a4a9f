import { useTranslation } from "react-i18next";

import Tag from "../ui/Tag";

const STATUS_STYLES = {
  requested: { icon: "time", tone: "warning" },
  active: { icon: "heart", tone: "success" },
  ended: { icon: "remove-circle", tone: "neutral" },
};

export default function PairStatusTag({ status }) {
  const { t } = useTranslation();
  return <Tag {...STATUS_STYLES[status]} label={t(`buddyOffice:pairStatuses.${status}`)} />;
}
