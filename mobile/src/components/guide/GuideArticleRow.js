import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { GUIDE_ARTICLES } from "../../constants/lifeGuide";
import ListRow from "../ui/ListRow";

export default function GuideArticleRow({ articleKey, subtitle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone } = GUIDE_ARTICLES[articleKey];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`guide:articles.${articleKey}.title`)}
      subtitle={subtitle}
      onPress={() => navigation.navigate("GuideArticle", { articleKey })}
    />
  );
}
