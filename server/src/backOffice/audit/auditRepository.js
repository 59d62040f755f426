import { insertRecords, queryRecords } from '../../database/recordMapping.js';
import { queryPage } from '../queries/pagination.js';

/**
 * The origin of a change. Every service function that writes takes one.
 *
 * @typedef {object} ChangeContext
 * @property {import('pg').Pool} pool
 * @property {{id: string | null, displayName: string}} actor
 * @property {string} [formId] The form's idempotency key.
 */

/**
 * Records a change. Fails if `formId` has already made one.
 * @param {import('pg').PoolClient} client In the change's transaction.
 * @param {ChangeContext} context
 * @param {{action: string, subject: string, path: string, detail?: string}} entry
 */
export async function insertAuditEntry(client, { actor, formId }, entry) {
  const author = { staffId: actor.id, staffName: actor.displayName };
  await insertRecords(client, 'audit_entries', [
    { ...author, formId, detail: '', ...entry },
  ]);
}

/** Finds the change that a form has made, if any. */
export async function findAuditEntryByFormId(client, formId) {
  const [entry] = await queryRecords(
    client,
    'SELECT * FROM audit_entries WHERE form_id = $1',
    [formId],
  );
  return entry;
}

/** Reads a page of changes, newest first. */
export function listAuditEntries(client, cursors) {
  const sql = 'SELECT * FROM audit_entries';
  const list = { sql, sortColumns: ['id'], isDescending: true };
  return queryPage(client, list, cursors);
}
