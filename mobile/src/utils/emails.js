import { Linking } from "react-native";

import i18n from "../i18n";

import { joinDetails } from "./text";

/** Opens the phone's mail app with `address` as the recipient. */
export const composeEmail = (address) =>
  Linking.openURL(`mailto:${address.split("@").map(encodeURIComponent).join("@")}`);

/** The address of a user or a worker, labelled if it is unconfirmed. */
export const formatEmail = ({ email, unconfirmedEmail }) =>
  unconfirmedEmail ? joinDetails(unconfirmedEmail, i18n.t("profile:email.unconfirmed")) : email;
