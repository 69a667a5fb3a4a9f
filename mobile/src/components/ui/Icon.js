import Ionicons from "@expo/vector-icons/Ionicons";

import { colors } from "../../constants/theme";

/** Decorative: the text beside it carries the meaning. `color` is a key of `colors` or a tone's colour. */
export default function Icon({ name, size = 20, color = "textSecondary" }) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} />;
}
