import { PixelRatio, StyleSheet, View } from "react-native";

import Typography from "./Typography";

// In a wrapping row, the next element moves to a new line rather than leave the title less than this.
const BASE_WIDTH = 130;

/** A title over a subtitle, filling the free width of a Row. */
export default function TitleBlock({ title, subtitle, titleVariant = "cardTitle", isOnPrimary }) {
  return (
    <View style={[styles.block, { flexBasis: BASE_WIDTH * PixelRatio.getFontScale() }]}>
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

const styles = StyleSheet.create({ block: { flexGrow: 1, flexShrink: 1 } });
