import limits from './limits.json';
import { normalizeLine, normalizeText } from './textInput';

// Keyboards and documents substitute these dashes for a hyphen.
const DASHES = /[\u2010-\u2015\u2212]/g;

const NORMALIZERS = {
  fruitDispatchNumber: value =>
    normalizeLine(value).toUpperCase().replace(DASHES, '-'),
  haulierName: normalizeLine,
  vehicleReg: value => normalizeLine(value).toUpperCase(),
  driverName: normalizeLine,
  notes: normalizeText,
};

export const DISPATCH_FIELDS = Object.keys(NORMALIZERS);

/** Returns the dispatch fields of a batch. */
export const getDispatchDetails = batch =>
  Object.fromEntries(DISPATCH_FIELDS.map(field => [field, batch[field]]));

/** Converts any subset of the dispatch fields from typed form to stored form. */
export const normalizeDispatchDetails = details =>
  Object.fromEntries(
    Object.entries(details).map(([field, value]) => [
      field,
      NORMALIZERS[field](value),
    ]),
  );

/**
 * Checks one typed dispatch field against the rules for submitting.
 * @returns {'required'|'invalid_format'|null}
 */
export const validateDispatchField = (field, typedValue) => {
  const value = NORMALIZERS[field](typedValue);
  const { minLength = 0, maxLength, pattern = '' } = limits.batch[field];
  const characterCount = Array.from(value).length;
  if (characterCount === 0 && minLength > 0) {
    return 'required';
  }
  const isValid =
    characterCount >= minLength &&
    characterCount <= maxLength &&
    new RegExp(pattern).test(value);
  return isValid ? null : 'invalid_format';
};

/** Tells whether a typed value is too long to be stored, even in a draft. */
export const isDispatchValueTooLong = (field, typedValue) =>
  NORMALIZERS[field](typedValue).length > limits.batch[field].maxLength;
