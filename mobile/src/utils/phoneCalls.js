import { Linking } from "react-native";

/** Opens the phone's dialler, which asks before it calls. */
export const dialPhoneNumber = (phone) => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, "")}`);
