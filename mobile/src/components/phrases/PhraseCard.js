import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { getPhraseMeaning } from "../../utils/phrases";
import { joinDetails } from "../../utils/text";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Typography from "../ui/Typography";

import SpeakButton from "./SpeakButton";

export default function PhraseCard({ phrase, isFavourite, onToggleFavourite }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Row>
        <Typography variant="cardTitle" color="primary" style={styles.meaning}>
          {getPhraseMeaning(phrase)}
        </Typography>
        <IconButton
          role="checkbox"
          aria-checked={isFavourite}
          hasHaptics
          variant={isFavourite ? "primary" : "outline"}
          icon={isFavourite ? "star" : "star-outline"}
          label={joinDetails(t("phrases:favourite"), getPhraseMeaning(phrase))}
          onPress={onToggleFavourite}
        />
      </Row>
      <View style={styles.text}>
        <Typography variant="pageTitle" language="ja">
          {phrase.japanese}
        </Typography>
        {phrase.kana.replaceAll(" ", "") !== phrase.japanese && (
          <Typography color="textSecondary" language="ja">
            {phrase.kana}
          </Typography>
        )}
        <Typography color="textSecondary" language="en">
          {phrase.romaji}
        </Typography>
      </View>
      <ButtonRow>
        <SpeakButton text={phrase.japanese} style={styles.button} />
        <SpeakButton text={phrase.japanese} isSlow style={styles.button} />
        <Button
          variant="tonal"
          icon="expand"
          label={t("phrases:show")}
          style={styles.button}
          onPress={() => navigation.navigate("Phrase", { phraseId: phrase.id })}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  meaning: { flex: 1 },
  text: { gap: 2, marginTop: -spacing.sm },
  button: { gap: spacing.xs, paddingHorizontal: spacing.sm },
});
