import { spacing } from "./theme";

/** The bottom padding clears the tab bar's raised centre button. */
export const pageContentStyle = {
  gap: spacing.md,
  paddingHorizontal: spacing.gutter,
  paddingTop: spacing.lg,
  paddingBottom: 40,
};
