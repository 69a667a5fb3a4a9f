/** Joins the non-empty parts of a subtitle. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(" · ");
