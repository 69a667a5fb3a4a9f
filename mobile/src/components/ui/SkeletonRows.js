import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import Card from "./Card";
import Row from "./Row";

export default function SkeletonRows({ rowCount = 4 }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("common:loading")} style={styles.list}>
      {Array.from({ length: rowCount }, (_item, index) => (
        <Card key={index}>
          <Row>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.title]} />
              <View style={[styles.line, styles.subtitle]} />
            </View>
          </Row>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  tile: { width: 44, height: 44, borderRadius: radii.tile, backgroundColor: colors.surfaceMuted },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radii.round },
  title: { width: "70%", backgroundColor: colors.border },
  subtitle: { width: "45%", backgroundColor: colors.surfaceMuted },
});
