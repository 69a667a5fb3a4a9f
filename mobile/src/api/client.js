import { create as createAxios, isCancel } from "axios";

import { getAdapters } from "../adapters/registry";
import i18n from "../i18n";
import { connection$ } from "../store/connection";
import { getSessionUserId, session$ } from "../store/session";
import { recordServerTime } from "../store/settings";
import { ApiError, createNetworkError } from "../utils/errors";

const REQUEST_TIMEOUT_MS = 15_000;
const TIMEOUT_CODES = ["ECONNABORTED", "ETIMEDOUT"];

/** Resolves to the response body, or rejects with an ApiError. */
export const apiClient = createAxios({ timeout: REQUEST_TIMEOUT_MS, paramsSerializer: { indexes: null } });

function prepareRequest(config) {
  const token = session$.token.peek();
  if (token) config.headers.Authorization = `Bearer ${token}`;
  config.headers["Accept-Language"] = i18n.language;
  return { ...config, baseURL: getAdapters().environment.apiUrl, userId: getSessionUserId() };
}

function inspectResponse({ config, headers }) {
  connection$.isServerReachable.set(true);
  if (headers.date) recordServerTime(Date.parse(headers.date));
  if (config.userId !== getSessionUserId()) {
    throw new ApiError({ code: "session_changed", message: i18n.t("common:errors.unexpected") });
  }
}

function handleResponse(response) {
  inspectResponse(response);
  return response.data;
}

function handleFailure(error) {
  if (!error.isAxiosError || isCancel(error)) throw error;
  if (TIMEOUT_CODES.includes(error.code)) {
    throw new ApiError({ code: "timeout", message: i18n.t("common:errors.timeout") });
  }
  if (!error.response?.status) {
    connection$.isServerReachable.set(false);
    throw createNetworkError();
  }
  inspectResponse(error.response);
  const { status, data } = error.response;
  if (status === 401) session$.isTokenRejected.set(true);
  // A proxy's error page has no JSON body.
  const body = data?.code ? data : { code: "server_error", message: i18n.t("common:errors.server") };
  throw new ApiError({ ...body, status });
}

apiClient.interceptors.request.use(prepareRequest, null, { synchronous: true });
apiClient.interceptors.response.use(handleResponse, handleFailure);
