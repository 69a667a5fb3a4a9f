import { Text } from "react-native";

import withFontScale from "./withFontScale";

export default withFontScale(Text);
