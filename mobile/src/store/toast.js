import { createRef } from "react";
import { AccessibilityInfo } from "react-native";

import i18n from "../i18n";
import { getErrorMessage } from "../utils/errors";

export const toastRef = createRef();

/** @param {"success" | "warning" | "danger"} tone */
export function showToast(message, tone = "success") {
  toastRef.current?.hideAll();
  toastRef.current?.show(message, { type: tone });
  AccessibilityInfo.announceForAccessibility(message);
}

export const showErrorToast = (error) => showToast(getErrorMessage(error), "danger");

/** Reports the result of submitMutation. */
export function showSaveToast({ status }, savedMessage = i18n.t("common:saved")) {
  if (status === "saved") showToast(savedMessage);
  else if (status === "pending") showToast(i18n.t("outbox:savedOnPhone"), "warning");
  else showToast(i18n.t("outbox:conflictToast"), "danger");
}
