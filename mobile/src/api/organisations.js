import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_OrganisationResponse_"]>} */
export const fetchOrganisations = (params) => apiClient.get("/organisations", { params });

/** @returns {Promise<Schemas["OrganisationResponse"]>} */
export const fetchOrganisation = (orgId) => apiClient.get(`/organisations/${orgId}`);
