import { getLatest, isAfter } from './timestamps.js';

const UPPER_CASE_FIELDS = ['fruitDispatchNumber', 'vehicleReg'];

/** Returns `values` in their stored form. */
export function normalizeFields(values) {
  return Object.fromEntries(
    Object.entries(values).map(([field, value]) => [
      field,
      UPPER_CASE_FIELDS.includes(field) ? value.trim().toUpperCase() : value,
    ]),
  );
}

/** Returns the fields to write so that all of `values` apply unconditionally. */
export function overwriteFields(record, values, updatedAt) {
  const fieldUpdatedAt = { ...record.fieldUpdatedAt };
  for (const field of Object.keys(values)) {
    fieldUpdatedAt[field] = getLatest(fieldUpdatedAt[field], updatedAt);
  }
  return { ...values, fieldUpdatedAt, updatedAt };
}

/** Returns the fields to write under last-write-wins for each field. */
export function mergeFields(record, values, updatedAt) {
  const currentEntries = Object.entries(values).filter(
    ([field]) => !isAfter(record.fieldUpdatedAt[field], updatedAt),
  );
  return overwriteFields(record, Object.fromEntries(currentEntries), updatedAt);
}
