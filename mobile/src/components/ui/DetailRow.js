import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";

import Icon from "./Icon";
import Row from "./Row";
import Typography from "./Typography";

/** A labelled value inside a RowGroup. */
export default function DetailRow({ icon, label, value }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.row}>
      {icon && <Icon name={icon} color="primary" />}
      <View style={styles.text}>
        <Typography variant="secondary">{label}</Typography>
        <Typography selectable color={value ? "text" : "textSecondary"}>
          {value || t("common:notSet")}
        </Typography>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  text: { flex: 1, gap: 2 },
});
