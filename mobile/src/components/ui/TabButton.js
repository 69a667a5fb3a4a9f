import { Platform } from "react-native";

import Touchable from "./Touchable";

// iOS has no trait for the "tab" role, so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export default function TabButton({ isSelected, ...touchableProps }) {
  return <Touchable {...touchableProps} role={TAB_ROLE} aria-selected={isSelected} hasHaptics />;
}
