import { useTranslation } from "react-i18next";

import SegmentedBar from "../ui/SegmentedBar";
import Typography from "../ui/Typography";

export default function ReadProgress({ announcement: { readCount, recipientCount, syncStatus } }) {
  const { t } = useTranslation();
  if (syncStatus) return null;
  const segments = [
    { value: readCount, color: "solidGreen" },
    { value: recipientCount - readCount, color: "border" },
  ];
  return (
    <>
      <SegmentedBar segments={segments} />
      <Typography variant="secondary">
        {t("chatOffice:readProgress", { readCount, recipientCount })}
      </Typography>
    </>
  );
}
