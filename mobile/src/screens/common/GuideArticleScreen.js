import { useTranslation } from "react-i18next";

import GuideArticleRow from "../../components/guide/GuideArticleRow";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import Card from "../../components/ui/Card";
import IconTile from "../../components/ui/IconTile";
import ListRow from "../../components/ui/ListRow";
import Row from "../../components/ui/Row";
import RowGroup from "../../components/ui/RowGroup";
import SectionHeading from "../../components/ui/SectionHeading";
import Typography from "../../components/ui/Typography";
import { GUIDE_ARTICLES } from "../../constants/lifeGuide";

export default function GuideArticleScreen({ route }) {
  const { t } = useTranslation();
  const { articleKey } = route.params;
  const { tone, steps, items } = GUIDE_ARTICLES[articleKey];
  const articleKeys = Object.keys(GUIDE_ARTICLES);
  const nextArticleKey = articleKeys[(articleKeys.indexOf(articleKey) + 1) % articleKeys.length];

  return (
    <Screen title={t(`guide:articles.${articleKey}.title`)} eyebrow={t("guide:title")}>
      <ScrollBody>
        {Object.entries(steps).map(([stepKey, icon], index) => (
          <Card key={stepKey}>
            <Row>
              <IconTile icon={icon} tone={tone} size={60} isRound />
              <Typography
                role="heading"
                variant="cardTitle"
              >{`${index + 1}. ${t(`guide:articles.${articleKey}.${stepKey}.title`)}`}</Typography>
            </Row>
            <Typography selectable>{t(`guide:articles.${articleKey}.${stepKey}.text`)}</Typography>
          </Card>
        ))}
        {items.length > 0 && (
          <>
            <SectionHeading title={t("guide:whatToBring")} />
            <RowGroup>
              {items.map((item) => (
                <ListRow
                  key={item}
                  isCompact
                  icon="checkmark"
                  tone="success"
                  title={t(`guide:items.${item}`)}
                />
              ))}
            </RowGroup>
          </>
        )}
        <SectionHeading title={t("guide:readNext")} />
        <RowGroup>
          <GuideArticleRow articleKey={nextArticleKey} />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
