import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useScale } from "../../hooks/useSession";

import Icon from "./Icon";
import IconTile from "./IconTile";
import TitleBlock from "./TitleBlock";
import Touchable from "./Touchable";

/**
 * A title and subtitle after an `icon` tile or a `leading` element. `trailing` moves below the text when
 * the row is narrow; without it, a pressable row shows a chevron.
 */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  isCompact,
  onPress,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  const { touchTarget } = useScale();
  return (
    <Container
      {...containerProps}
      onPress={onPress}
      style={[styles.row, { minHeight: touchTarget }, isCompact && styles.compact]}
    >
      {icon ? <IconTile icon={icon} tone={tone} size={isCompact ? 36 : 44} /> : leading}
      <View style={styles.content}>
        <TitleBlock title={title} subtitle={subtitle} titleVariant={isCompact ? "label" : "cardTitle"} />
        {trailing}
      </View>
      {onPress && trailing === undefined && <Icon name="chevron-forward" size={18} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  compact: { paddingVertical: spacing.sm },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
