export const colors = {
  primary: "#173B8C",
  primaryDark: "#0B2253",
  primaryLight: "#93B4F5",
  primaryContainer: "#EEF4FF",
  background: "#F8FAFC",
  surface: "#FFFFFF",
  surfaceMuted: "#F1F5F9",
  border: "#E2E8F0",
  inputBorder: "#8492A6",
  text: "#0F172A",
  textSecondary: "#475569",
  placeholder: "#64748B",
  success: "#166534",
  warning: "#92400E",
  danger: "#991B1B",
  solidGreen: "#15803D",
  solidRed: "#DC2626",
  scrim: "rgba(15, 23, 42, 0.55)",

  // On a navy surface
  onPrimary: "#FFFFFF",
  onPrimaryMuted: "#D5DEF2",
  onPrimarySuccess: "#86EFAC",
  onPrimaryWarning: "#FCD34D",
  onPrimaryDanger: "#FCA5A5",
  lightOverlay: "rgba(255, 255, 255, 0.16)",
  darkOverlay: "rgba(4, 16, 44, 0.4)",
};

export const heroGradient = [colors.primaryDark, colors.primary];

/** A foreground colour and its pale fill, for badges, notices and icon tiles. */
export const tones = {
  info: { color: colors.primary, fill: colors.primaryContainer },
  success: { color: colors.success, fill: "#DCFCE7" },
  warning: { color: colors.warning, fill: "#FEF3C7" },
  danger: { color: colors.danger, fill: "#FEE2E2" },
  neutral: { color: colors.textSecondary, fill: colors.surfaceMuted },

  // One per duty category
  guidance: { color: "#2563EB", fill: "#EEF4FF" },
  transport: { color: "#0284C7", fill: "#F0F9FF" },
  housing: { color: "#C2410C", fill: "#FFF7ED" },
  orientation: { color: "#0E7490", fill: "#ECFEFF" },
  procedures: { color: "#4F46E5", fill: "#EEF2FF" },
  japanese: { color: "#7C3AED", fill: "#F5F3FF" },
  exchange: { color: "#15803D", fill: "#ECFDF5" },
  job_change: { color: "#BE123C", fill: "#FFF1F2" },
  meeting: { color: colors.primary, fill: colors.primaryContainer },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 24, xxl: 32 };

export const radii = { tile: 12, control: 14, card: 20, tabBar: 22, hero: 24, sheet: 28, round: 999 };

export const shadows = {
  card: "0 2px 10px rgba(15, 23, 42, 0.05)",
  hero: "0 6px 14px rgba(11, 34, 83, 0.25)",
};

export const typography = {
  display: { fontSize: 32, fontWeight: "800" },
  hero: { fontSize: 24, fontWeight: "800" },
  pageTitle: { fontSize: 20, fontWeight: "800" },
  section: { fontSize: 18, fontWeight: "800" },
  cardTitle: { fontSize: 16, fontWeight: "700" },
  label: { fontSize: 15, fontWeight: "700" },
  body: { fontSize: 15, fontWeight: "500" },
  secondary: { fontSize: 13, fontWeight: "500" },
  badge: { fontSize: 12, fontWeight: "700" },
};

/** Supporters, who are mostly seniors, get the large scale. */
export const scales = {
  regular: { fontSizeIncrease: 0, touchTarget: 48 },
  large: { fontSizeIncrease: 2, touchTarget: 56 },
};
