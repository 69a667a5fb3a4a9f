import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { formatFullDate } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";
import BilingualText from "../interviews/BilingualText";
import DetailRow from "../ui/DetailRow";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import Typography from "../ui/Typography";

/** What the worker signs for. `language` adds a second line to each topic. */
export default function BriefingContent({ briefing, language }) {
  const { t } = useTranslation();
  const sittingLines = briefing.sittings.map(
    ({ date, start, end }) => `${formatFullDate(date)} ${start}–${end}`,
  );
  return (
    <RowGroup>
      <DetailRow
        label={t("dates:inJapanTime", { label: t("briefings:sittings") })}
        value={sittingLines.join("\n")}
      />
      <DetailRow
        label={t("briefings:explainer")}
        value={joinDetails(briefing.explainerName, t(`common:languages.${briefing.language}`))}
      />
      {briefing.interpreterName ? (
        <DetailRow label={t("interviews:interpreter")} value={briefing.interpreterName} />
      ) : null}
      <View style={styles.topics}>
        <Typography variant="secondary">{t("briefings:topics")}</Typography>
        {briefing.topics.map((topic) => (
          <Row key={topic} gap="sm">
            <Icon name="checkmark-circle" color="solidGreen" />
            <BilingualText
              variant="body"
              textKey={`domain:briefingTopics.${briefing.kind}.${topic}`}
              language={language}
            />
          </Row>
        ))}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ topics: { gap: spacing.sm, paddingVertical: spacing.md } });
