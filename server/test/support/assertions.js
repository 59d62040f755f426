import assert from 'node:assert/strict';
import { getSchemaValidator } from '../../src/apiContract.js';

/** Asserts that `actual` has the fields of `expected`, ignoring its others. */
export function assertFields(actual, expected) {
  const entries = Object.keys(expected).map(key => [key, actual[key]]);
  assert.deepEqual(Object.fromEntries(entries), expected);
}

/** Asserts that a result is a conflict with the given reason. */
export function assertConflict(result, reason) {
  assertFields(result, { status: 'conflict', reason });
}

/** Asserts that a result is `invalid_payload` and that its message names `field`. */
export function assertPayloadError(result, field) {
  assertFields(result, { status: 'error', reason: 'invalid_payload' });
  assert.ok(result.message.includes(field), result.message);
}

/** Asserts that `value` matches a component schema of openapi.yaml. */
export function assertMatchesSchema(schemaName, value) {
  const validate = getSchemaValidator(schemaName);
  assert.ok(validate(value), JSON.stringify(validate.errors));
}
