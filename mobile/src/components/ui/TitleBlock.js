import { StyleSheet, View } from "react-native";

import Typography from "./Typography";

/** A title over a subtitle, filling the free width of a Row. */
export default function TitleBlock({ title, subtitle, titleVariant = "cardTitle", isOnPrimary }) {
  return (
    <View style={styles.block}>
      <Typography variant={titleVariant} color={isOnPrimary ? "onPrimary" : "text"}>
        {title}
      </Typography>
      {subtitle ? (
        <Typography variant="secondary" color={isOnPrimary ? "onPrimaryMuted" : "textSecondary"}>
          {subtitle}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ block: { flexGrow: 1, flexShrink: 1, flexBasis: 130 } });
