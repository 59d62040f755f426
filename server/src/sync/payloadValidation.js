import { getSchemaValidator } from '../apiContract.js';
import { isStorableText, toStorableText } from '../database/storableText.js';
import { ACTIONS, getActionName } from './rules/index.js';

const MAX_FIELD_NAME_LENGTH = 40;

function describeSchemaError({ keyword, params, instancePath, message }) {
  if (keyword === 'required') {
    return `payload.${params.missingProperty} is required`;
  }
  if (keyword === 'additionalProperties') {
    const fieldName = params.additionalProperty.slice(0, MAX_FIELD_NAME_LENGTH);
    return `payload.${toStorableText(fieldName)} is not allowed`;
  }
  return `payload${instancePath.replaceAll('/', '.')} ${message}`;
}

/**
 * Checks an operation's payload against its schema in openapi.yaml.
 * @returns {string | null} A message that names the first invalid field.
 */
export function findPayloadError(operation) {
  const action = ACTIONS[getActionName(operation)];
  if (!action) {
    return null;
  }
  const validate = getSchemaValidator(action.schemaName);
  if (!validate(operation.payload)) {
    return describeSchemaError(validate.errors[0]);
  }
  const invalidEntry = Object.entries(operation.payload).find(
    ([, value]) => typeof value === 'string' && !isStorableText(value),
  );
  return invalidEntry
    ? `payload.${invalidEntry[0]} must not contain U+0000 or an unpaired surrogate`
    : null;
}
