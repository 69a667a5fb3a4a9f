export const ROSTER_FIELD_ICONS = {
  display_name: "person-outline",
  nationality: "flag-outline",
  arrival_date: "airplane-outline",
  imported_last_meeting_date: "people-outline",
  language: "language-outline",
  email: "mail-outline",
  phone: "call-outline",
  employer_name: "business-outline",
  supervisor_name: "person-circle-outline",
  case_number: "pricetag-outline",
  residence_app_date: "document-text-outline",
  card_name: "id-card-outline",
  birth_date: "calendar-outline",
  sex: "male-female-outline",
  card_number: "card-outline",
  card_expiry_date: "hourglass-outline",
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
