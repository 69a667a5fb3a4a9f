import { useTranslation } from "react-i18next";

import { getTaskArticleKey, GUIDE_ARTICLES } from "../../constants/lifeGuide";
import { joinDetails } from "../../utils/text";
import DetailRow from "../ui/DetailRow";
import RowGroup from "../ui/RowGroup";

import GuideArticleRow from "./GuideArticleRow";

export default function TaskGuideLink({ task }) {
  const { t } = useTranslation();
  const articleKey = getTaskArticleKey(task);
  const itemNames = GUIDE_ARTICLES[articleKey].items.map((item) => t(`guide:items.${item}`));
  return (
    <RowGroup>
      <GuideArticleRow articleKey={articleKey} subtitle={t("guide:title")} />
      {itemNames.length > 0 && (
        <DetailRow
          icon="bag-handle-outline"
          label={t("guide:whatToBring")}
          value={joinDetails(...itemNames)}
        />
      )}
    </RowGroup>
  );
}
