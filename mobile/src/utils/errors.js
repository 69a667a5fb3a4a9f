import i18n from "../i18n";

/** An error whose `message` is text for the user, in their language. */
export class UserFacingError extends Error {}

/** A failed request. `status` is undefined when no response arrived. */
export class ApiError extends UserFacingError {
  constructor({ status, code, message, fieldErrors, currentValues }) {
    super(message);
    Object.assign(this, { status, code, fieldErrors, currentValues });
  }
}

export const createNetworkError = () =>
  new ApiError({ code: "network_error", message: i18n.t("common:errors.network") });

export const isNetworkError = (error) => error?.code === "network_error";

/** Whether the server has withdrawn a record, so that its cached copy must not be shown. */
export const isAccessLost = (error) => error?.status === 403 || error?.status === 404;

/** Logs a background failure. A lost connection or session is not logged, because the screen shows it. */
export function reportError(error) {
  if (!(error instanceof ApiError && [undefined, 401].includes(error.status))) console.error(error);
}

export function getErrorMessage(error) {
  if (error instanceof UserFacingError) return error.message;
  reportError(error);
  return i18n.t("common:errors.unexpected");
}
