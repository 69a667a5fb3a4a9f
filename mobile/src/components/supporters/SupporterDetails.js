import { useTranslation } from "react-i18next";

import { formatLanguageList } from "../../utils/languageList";
import DetailRow from "../ui/DetailRow";
import RowGroup from "../ui/RowGroup";

export default function SupporterDetails({ supporter }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <DetailRow icon="location-outline" label={t("supportersOffice:profile.area")} value={supporter.area} />
      <DetailRow
        icon="language-outline"
        label={t("supportersOffice:profile.languages")}
        value={formatLanguageList(supporter.languages)}
      />
    </RowGroup>
  );
}
