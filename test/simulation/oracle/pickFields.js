/** Returns the fields of `record` that `template` has, with id lists sorted. */
export const pickFields = (record, template = record) =>
  Object.fromEntries(
    Object.keys(template).map(field => [
      field,
      field.endsWith('Ids') ? [...record[field]].sort() : record[field],
    ]),
  );
