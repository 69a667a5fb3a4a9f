import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import HeroMetrics from "../ui/HeroMetrics";
import HeroPanel from "../ui/HeroPanel";
import Row from "../ui/Row";
import SegmentedBar from "../ui/SegmentedBar";
import Typography from "../ui/Typography";

export default function ComplianceTotalsPanel({ totals = {}, onSelectFilter }) {
  const { t } = useTranslation();
  const onTimeCount = totals.onTrack + totals.dueSoon;
  const workerCount = onTimeCount + totals.overdue;
  const buildMetric = (filter, value, color) => ({
    label: t(`adminOffice:compliance.filters.${filter}`),
    value,
    color,
    onPress: onSelectFilter && (() => onSelectFilter(filter)),
  });
  const metrics = [
    buildMetric("on_track", totals.onTrack, "onPrimarySuccess"),
    buildMetric("due_soon", totals.dueSoon, "onPrimaryWarning"),
    buildMetric("overdue", totals.overdue, "onPrimaryDanger"),
  ];

  return (
    <HeroPanel>
      <View>
        <Typography color="onPrimaryMuted">{t("adminOffice:compliance.onTime")}</Typography>
        <Row isWrapping style={styles.headline}>
          {/* Rounded down, so that 100% means that nobody is overdue. */}
          <Typography variant="display" color="onPrimary">
            {workerCount > 0 ? `${Math.floor((100 * onTimeCount) / workerCount)}%` : "–"}
          </Typography>
          {workerCount > 0 && (
            <Typography color="onPrimaryMuted">
              {t("adminOffice:compliance.onTimeCount", { onTimeCount, workerCount })}
            </Typography>
          )}
        </Row>
      </View>
      {workerCount > 0 && <SegmentedBar segments={metrics} />}
      <HeroMetrics metrics={metrics} />
    </HeroPanel>
  );
}

const styles = StyleSheet.create({ headline: { alignItems: "baseline" } });
