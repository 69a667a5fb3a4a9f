import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";

import Icon from "./Icon";
import Row from "./Row";
import Typography from "./Typography";

/** The inset line of a HeroPanel: one labelled value and an optional `action` element. */
export default function HeroCallout({ icon, iconColor = "onPrimary", label, value, action }) {
  return (
    <Row gap="sm" isWrapping style={styles.callout}>
      <Icon name={icon} size={22} color={iconColor} />
      <View style={styles.text}>
        <Typography variant="secondary" color="onPrimaryMuted">
          {label}
        </Typography>
        <Typography variant="label" color="onPrimary">
          {value}
        </Typography>
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.darkOverlay },
  // The text takes the free width of a shared line. An action that wraps fills its own line.
  text: { flexGrow: 1000, flexShrink: 1, flexBasis: 120 },
  action: { flexGrow: 1, maxWidth: "100%" },
});
