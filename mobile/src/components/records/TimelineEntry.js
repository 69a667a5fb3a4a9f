import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DUTY_ICONS } from "../../constants/duties";
import { colors, spacing } from "../../constants/theme";
import { toJapanTime } from "../../utils/dates";
import { formatDay, formatFullDate } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";
import IconTile from "../ui/IconTile";
import SectionHeading from "../ui/SectionHeading";
import Typography from "../ui/Typography";

// Keyed by the prefix of an event's `action`.
const ICONS_BY_ACTION_PREFIX = {
  accompany: "walk",
  attachment: "attach",
  briefing: "create",
  consultation: "hand-left",
  deadline: "hourglass",
  housing: "home",
  interview: DUTY_ICONS.meeting,
  job: "briefcase",
  lesson: "school",
  meeting: DUTY_ICONS.meeting,
  organisation: "business",
  pair: "heart",
  report: "flag",
  residence: "card",
  visit: "walk",
  worker: "person",
};

function getEventIcon({ action, details }) {
  if (action.endsWith("_printed")) return "print";
  return DUTY_ICONS[details.category] ?? ICONS_BY_ACTION_PREFIX[action.split("_")[0]] ?? "document-text";
}

function describeDetails({ action, details }, t) {
  const category = action.startsWith("briefing_") ? details.kind : details.category;
  return joinDetails(
    category && t(`duties:staffNames.${category}`),
    details.deadline_kind && t(`domain:deadlineKinds.${details.deadline_kind}`),
    details.date_from &&
      details.date_to &&
      `${formatFullDate(details.date_from)} – ${formatFullDate(details.date_to)}`,
    action.startsWith("meeting_") && details.reason,
  );
}

/** `startsDay` adds the date above the event. */
export default function TimelineEntry({ event, startsDay, endsDay }) {
  const { t } = useTranslation();
  const description = describeDetails(event, t);
  return (
    <View style={styles.entry}>
      {startsDay && <SectionHeading title={formatDay(event.createdAt)} />}
      <View style={styles.row}>
        <View style={styles.iconColumn}>
          <IconTile icon={getEventIcon(event)} tone={event.details.category} size={36} isRound />
          {!endsDay && <View style={styles.connector} />}
        </View>
        <View style={styles.text}>
          <Typography variant="label">{event.label}</Typography>
          {description ? <Typography>{description}</Typography> : null}
          <Typography variant="secondary">
            {joinDetails(
              toJapanTime(event.createdAt),
              event.actorName ?? t("recordsOffice:timeline.automatic"),
            )}
          </Typography>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.lg },
  row: { flexDirection: "row", gap: spacing.md },
  iconColumn: { alignItems: "center" },
  // The negative margin spans the list's gap between two entries.
  connector: { flex: 1, width: 2, marginBottom: -spacing.md, backgroundColor: colors.border },
  text: { flex: 1, gap: 2, paddingBottom: spacing.xs },
});
