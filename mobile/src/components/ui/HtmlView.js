import { StyleSheet, View } from "react-native";

import { getAdapters } from "../../adapters/registry";
import { colors } from "../../constants/theme";

/** Fills its parent with an HTML document that cannot navigate. Takes `html`, `title` and `onMessage`. */
export default function HtmlView(frameProps) {
  const { HtmlFrame } = getAdapters().webView;
  return (
    <View style={styles.frame}>
      <HtmlFrame {...frameProps} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, backgroundColor: colors.surface } });
