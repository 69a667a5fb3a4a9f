import { selectionAsync } from "expo-haptics";

export const playSelectionFeedback = () => selectionAsync();
