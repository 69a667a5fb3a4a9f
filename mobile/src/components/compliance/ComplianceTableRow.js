import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { pageContentStyle } from "../../constants/layout";
import { colors, radii, spacing } from "../../constants/theme";
import { formatDate } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";
import Avatar from "../ui/Avatar";
import ListRow from "../ui/ListRow";
import Row from "../ui/Row";
import Typography from "../ui/Typography";

import ElapsedDaysTag from "./ElapsedDaysTag";
import SupportLeadActions from "./SupportLeadActions";

/** One row of a virtualised list that reads as a single card. The first row carries the column headings. */
export default function ComplianceTableRow({ row, isFirst, isLast, onPress }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, isFirst ? styles.first : styles.joined, isLast && styles.last]}>
      {isFirst && (
        <Row isSpread style={styles.headings}>
          <Typography variant="badge" color="textSecondary">
            {t("workersOffice:worker")}
          </Typography>
          <Typography variant="badge" color="textSecondary">
            {t("adminOffice:compliance.sinceLastMeeting")}
          </Typography>
        </Row>
      )}
      <View style={styles.divider}>
        <ListRow
          leading={<Avatar name={row.displayName} size={44} />}
          title={row.displayName}
          subtitle={joinDetails(
            row.orgName,
            !row.lastMeetingDate && t("workersOffice:noMeetingYet"),
            row.remindedAt && t("adminOffice:compliance.remindedOn", { date: formatDate(row.remindedAt) }),
          )}
          trailing={<ElapsedDaysTag row={row} />}
          onPress={onPress}
        />
        {row.isOverdue && <SupportLeadActions row={row} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  joined: { marginTop: -pageContentStyle.gap },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  headings: { paddingVertical: spacing.md },
  divider: { borderTopWidth: 1, borderColor: colors.surfaceMuted },
});
