import { useTranslation } from "react-i18next";

import GuideArticleRow from "../../components/guide/GuideArticleRow";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import RowGroup from "../../components/ui/RowGroup";
import Typography from "../../components/ui/Typography";
import { GUIDE_ARTICLES } from "../../constants/lifeGuide";

export default function LifeGuideScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("guide:title")} eyebrow={t("guide:worksOffline")}>
      <ScrollBody>
        <RowGroup>
          {Object.keys(GUIDE_ARTICLES).map((articleKey) => (
            <GuideArticleRow key={articleKey} articleKey={articleKey} />
          ))}
        </RowGroup>
        <Typography variant="secondary">{t("guide:disclaimer")}</Typography>
      </ScrollBody>
    </Screen>
  );
}
