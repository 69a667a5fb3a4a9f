import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { useScrollToSelection } from "../../hooks/useScrollToSelection";

import Chip from "./Chip";

/** A scrolling row of exclusive filters. `leading` and `children` are further chips before and after them. */
export default function FilterBar({ options = [], value, onChange, leading, children }) {
  const { scrollViewRef, recordOptionLayout } = useScrollToSelection(value);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {leading}
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onLayout={(event) => recordOptionLayout(option.value, event)}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -spacing.gutter, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
