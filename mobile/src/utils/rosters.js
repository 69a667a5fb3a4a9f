export const ROSTER_FIELD_ICONS = {
  display_name: "person",
  nationality: "flag",
  arrival_date: "airplane",
  imported_last_meeting_date: "calendar",
  language: "language",
  email: "mail",
  phone: "call",
  employer_name: "business",
  supervisor_name: "person-circle",
  case_number: "pricetag",
  residence_app_date: "document-text",
  card_name: "id-card",
  birth_date: "gift",
  sex: "male-female",
  card_number: "card",
  card_expiry_date: "hourglass",
};

/**
 * Returns `{columnIndex: field}` after giving `field`, or null to ignore, to one of the preview's `columns`.
 * A field leaves its previous column, except the name, whose columns are joined.
 */
export function assignColumnField(columns, columnIndex, field) {
  const keepsField = (column) =>
    column.index !== columnIndex && (column.field !== field || field === "display_name");
  const entries = [...columns.filter(keepsField), { index: columnIndex, field }]
    .filter((column) => column.field)
    .map((column) => [column.index, column.field]);
  return Object.fromEntries(entries);
}

export const listAcceptedRows = (rows, confirmedRowNumbers) =>
  rows.filter(
    (row) => row.status === "new" || (row.status === "unsure" && confirmedRowNumbers.includes(row.rowNumber)),
  );
