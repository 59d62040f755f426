import { withTransaction } from '../../database/transaction.js';
import { insertAuditEntry } from '../audit/auditRepository.js';
import {
  createConflictError,
  createFieldError,
  requireFound,
} from '../http/errors.js';
import { getEditedValues, isFormStale } from '../http/originalValues.js';
import { parseForm } from '../http/validation.js';
import { lockRecord, saveRecord } from './recordRepository.js';

/**
 * Describes farms, accounts, bin types or staff, which are all created, edited
 * and deactivated in the same way.
 *
 * @typedef {object} RecordType
 * @property {string} table
 * @property {string} label The user's word for one record.
 * @property {string} path The URL path of the list.
 * @property {string} nameField The field that names a record.
 * @property {import('zod').ZodObject} editSchema The fields that can be edited.
 * @property {Record<string, string>} auditedFields Labels by field name.
 * @property {Record<string, object>} constraintErrors Field errors by constraint name.
 * @property {Function} [assertCanDeactivate] Takes `(client, id, actor)` and throws to refuse.
 */

function formatValue(value) {
  return value === '' ? '(blank)' : value;
}

function describeChanges({ auditedFields }, previous, record) {
  return Object.entries(auditedFields)
    .filter(([name]) => record[name] !== (previous?.[name] ?? ''))
    .map(([name, label]) => {
      const values = previous ? [previous[name], record[name]] : [record[name]];
      return `${label}: ${values.map(formatValue).join(' → ')}`;
    })
    .join(' · ');
}

/**
 * Creates a record, or changes the one with `id`, and audits the change.
 *
 * @param {import('../audit/auditRepository.js').ChangeContext} context
 * @param {RecordType} type
 * @param {{id?: string, fields: object, verb: string, assertAllowed?: Function, beforeUpdate?: Function}} change
 *   `assertAllowed(client)` runs first in the transaction and throws to refuse.
 *   `beforeUpdate(client, previous)` runs once the existing record is locked.
 * @returns {Promise<import('../http/forms.js').FormOutcome & {record: object}>}
 */
export async function writeRecord(context, type, change) {
  const { id, fields, verb, assertAllowed, beforeUpdate } = change;
  try {
    return await withTransaction(context.pool, async client => {
      await assertAllowed?.(client);
      const previous =
        id && requireFound(await lockRecord(client, type.table, id));
      await beforeUpdate?.(client, previous);
      const record = await saveRecord(client, type.table, {
        ...previous,
        ...fields,
      });
      const action = `${verb} ${type.label}`;
      const subject = record[type.nameField];
      const path = `${type.path}/${record.id}`;
      const detail = describeChanges(type, previous, record);
      await insertAuditEntry(client, context, {
        action,
        subject,
        path,
        detail,
      });
      return { record, path, notice: `${action} ${subject}.` };
    });
  } catch (error) {
    const fieldErrors = type.constraintErrors[error.constraint];
    throw fieldErrors ? createFieldError(fieldErrors) : error;
  }
}

/** Creates a record that has only editable fields. */
export function createRecord(context, type, form) {
  const fields = parseForm(type.editSchema, form);
  return writeRecord(context, type, { fields, verb: 'Created' });
}

/** Returns the names of the fields that a record's form can change. */
export function getEditableFields(type) {
  return Object.keys(type.editSchema.shape);
}

// The refused form keeps the user's edits; its other fields show the current values.
function assertFormIsCurrent(type, form, record) {
  const fieldNames = getEditableFields(type);
  if (isFormStale(form, record, fieldNames)) {
    const currentValues = fieldNames
      .map(name => `${type.auditedFields[name]}: ${formatValue(record[name])}`)
      .join(' · ');
    throw createConflictError(
      `This ${type.label} has changed since you opened it (${currentValues}). Nothing was saved. Check your changes and save again.`,
      getEditedValues(form, fieldNames),
    );
  }
}

/** Changes a record's editable fields and ignores any others. Refuses a stale `form`. */
export function editRecord(context, type, id, form) {
  return writeRecord(context, type, {
    id,
    fields: parseForm(type.editSchema, form),
    verb: 'Updated',
    beforeUpdate: (client, previous) =>
      assertFormIsCurrent(type, form, previous),
  });
}

/** Deactivates a record, unless its type refuses. */
export function deactivateRecord(context, type, id) {
  return writeRecord(context, type, {
    id,
    fields: { active: false },
    verb: 'Deactivated',
    assertAllowed: client =>
      type.assertCanDeactivate?.(client, id, context.actor),
  });
}

/** Makes a deactivated record active again. */
export function reactivateRecord(context, type, id) {
  const fields = { active: true };
  return writeRecord(context, type, { id, fields, verb: 'Reactivated' });
}
