import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import SpeakButton from "../../components/phrases/SpeakButton";
import ButtonRow from "../../components/ui/ButtonRow";
import Card from "../../components/ui/Card";
import Typography from "../../components/ui/Typography";
import { findPhrase, getPhraseMeaning } from "../../utils/phrases";

/** One phrase in large type, for showing the phone to another person. */
export default function PhraseScreen({ route }) {
  const { t } = useTranslation();
  const phrase = findPhrase(route.params.phraseId);
  const footer = (
    <ButtonRow>
      <SpeakButton variant="primary" text={phrase.japanese} />
      <SpeakButton text={phrase.japanese} isSlow />
    </ButtonRow>
  );
  return (
    <Screen title={t("phrases:show")} eyebrow={t(`phrases:situations.${phrase.situation}`)} footer={footer}>
      <ScrollBody>
        <Card style={styles.card}>
          <Typography variant="display" language="ja" maxFontSizeMultiplier={1.2} style={styles.japanese}>
            {phrase.japanese}
          </Typography>
        </Card>
        <Typography variant="section" color="primary" isCentered>
          {getPhraseMeaning(phrase)}
        </Typography>
        <Typography color="textSecondary" language="ja" isCentered>
          {[phrase.kana, phrase.romaji].join("\n")}
        </Typography>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 300, alignItems: "center", justifyContent: "center" },
  japanese: { fontSize: 48, lineHeight: 66 },
});
