const normalizeText = (text) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f\s]/g, "");

/** Ignores case, character width, spacing and Latin diacritics. */
export const matchesSearch = (text, search) => normalizeText(text).includes(normalizeText(search));
