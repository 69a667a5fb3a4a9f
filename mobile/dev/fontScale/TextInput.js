import { TextInput } from "react-native";

import withFontScale from "./withFontScale";

export default withFontScale(TextInput);
