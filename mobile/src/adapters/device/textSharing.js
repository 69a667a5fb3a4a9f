import { Share } from "react-native";

export const shareText = (text) => Share.share({ message: text });
