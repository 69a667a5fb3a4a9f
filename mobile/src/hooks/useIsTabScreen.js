import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";

export const useIsTabScreen = () => useContext(BottomTabBarHeightContext) !== undefined;
