// The `originalValues` partial posts each displayed value as `original.<field name>`.
function getOriginalValue(form, fieldName) {
  return form[`original.${fieldName}`];
}

/** Returns whether one of `fieldNames` has changed in `record` since the form displayed it. */
export function isFormStale(form, record, fieldNames) {
  return fieldNames.some(
    name => getOriginalValue(form, name) !== String(record[name] ?? ''),
  );
}

/** Returns the values of those `fieldNames` that the user has changed in the form. */
export function getEditedValues(form, fieldNames) {
  return Object.fromEntries(
    fieldNames
      .filter(name => form[name] !== getOriginalValue(form, name))
      .map(name => [name, form[name]]),
  );
}
