import { colors, spacing } from "../../src/constants/theme";

export function DateTimeInput({ mode, value, label, onChange }) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value ?? ""}
      max={mode === "date" ? "2100-12-31" : undefined}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={inputStyle}
    />
  );
}

const inputStyle = {
  flex: 1,
  minWidth: 0,
  alignSelf: "stretch",
  padding: `0 ${spacing.sm}px 0 ${spacing.md}px`,
  border: 0,
  outline: 0,
  background: "transparent",
  color: colors.text,
  font: '500 15px -apple-system, "Segoe UI", Roboto, sans-serif',
};
