// Large tables are stored as one array per field. That is smaller than an array of records, and
// faster in JSON.stringify and JSON.parse.

/** Returns `{ [field]: values }` for each of `fields`. A missing value becomes null. */
export function convertToColumns(records, fields) {
  return Object.fromEntries(
    fields.map((field) => [field, records.map((record) => record[field] ?? null)]),
  );
}

/** Reverses `convertToColumns`. Throws unless each of `fields` is an array of the same length. */
export function convertToRecords(columns, fields) {
  const records = columns[fields[0]].map(() => ({}));
  for (const field of fields) {
    const values = columns[field];
    if (!Array.isArray(values) || values.length !== records.length) {
      throw new TypeError(`Column ${field} must be an array of ${records.length} values`);
    }
    values.forEach((value, index) => {
      if (value !== null) {
        records[index][field] = value;
      }
    });
  }
  return records;
}
