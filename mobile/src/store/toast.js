import { createRef } from "react";

import { getAdapters } from "../adapters/registry";
import i18n from "../i18n";
import { getErrorMessage } from "../utils/errors";

export const toastRef = createRef();

let latestToastId = null;

/** The container adds a toast on the next frame, so `hideAll` misses one that was shown in the same frame. */
export const isLatestToast = (toastId) => toastId === latestToastId;

/** @param {"success" | "warning" | "danger"} tone */
export function showToast(message, tone = "success") {
  toastRef.current?.hideAll();
  latestToastId = toastRef.current?.show(message, { type: tone });
  getAdapters().screenReader.announceMessage(message);
}

export const showErrorToast = (error) => showToast(getErrorMessage(error), "danger");

/** Reports the result of submitMutation. */
export function showSaveToast({ status }, savedMessage = i18n.t("common:saved")) {
  if (status === "saved") showToast(savedMessage);
  else if (status === "pending") showToast(i18n.t("outbox:savedOnPhone"), "warning");
  else showToast(i18n.t("outbox:conflictToast"), "danger");
}
