import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

const BULK_REQUEST_CONFIG = { timeout: 120_000 };

/** @returns {Promise<Schemas["RosterPreviewResponse"]>} */
export const createRosterPreview = (form) =>
  apiClient.post("/roster-imports/preview", form, BULK_REQUEST_CONFIG);

/** @returns {Promise<Schemas["RosterImportResponse"]>} */
export const createRosterImport = (form) => apiClient.post("/roster-imports", form, BULK_REQUEST_CONFIG);

/** @returns {Promise<Schemas["InviteSheetCountsResponse"]>} */
export const fetchInviteSheetCounts = () => apiClient.get("/invite-sheets/counts");

/** @returns {Promise<Schemas["InviteSheetsResponse"]>} */
export const createInviteSheets = (body) => apiClient.post("/invite-sheets", body, BULK_REQUEST_CONFIG);
