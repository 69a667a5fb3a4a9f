import { apiClient } from "./client";

/** @returns {Promise<string>} The HTML of the document at `path`. */
export const fetchPrintableDocument = (path) => apiClient.get(path);
