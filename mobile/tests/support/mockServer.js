import MockAdapter from "axios-mock-adapter";

import { apiClient } from "../../src/api/client";

/** Responds to the app's HTTP requests. A request without a handler gets a 404. */
export const mockServer = new MockAdapter(apiClient);

export const buildPage = (items) => ({ items, nextCursor: null });
