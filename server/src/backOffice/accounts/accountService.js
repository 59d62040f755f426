import { z } from 'zod';
import { farmIdSchema, requireActiveFarm } from '../farms/farmService.js';
import { defineRequiredText, parseForm } from '../http/validation.js';
import {
  resetPassword,
  usernameSchema,
  writeRecordWithPassword,
} from '../records/credentialService.js';

export const ROLES = {
  grower: {
    label: 'Grower',
    description: 'Manages the farm’s bins and batches, and submits loads.',
  },
  logistics: {
    label: 'Logistics',
    description: 'Builds batches, records the haulier and submits loads.',
  },
  harvester: {
    label: 'Harvester',
    description: 'Registers bins and scans them into drafts. Cannot submit.',
  },
};

// No username or farmId: a device with unsent work signs in again by both.
const editSchema = z.object({
  displayName: defineRequiredText('name', 80),
  role: z.enum(Object.keys(ROLES), 'Choose a role.'),
});
const createSchema = editSchema.extend({
  username: usernameSchema,
  farmId: farmIdSchema,
});

/** @type {import('../records/recordService.js').RecordType} */
export const ACCOUNT_RECORD_TYPE = {
  table: 'accounts',
  label: 'account',
  path: '/office/accounts',
  nameField: 'displayName',
  editSchema,
  auditedFields: { displayName: 'Name', username: 'Username', role: 'Role' },
  constraintErrors: {
    accounts_username_key: { username: 'Another account has this username.' },
  },
};

/** Creates a farm account with a generated password. */
export function addAccount(context, form) {
  const fields = parseForm(createSchema, form);
  return writeRecordWithPassword(context, ACCOUNT_RECORD_TYPE, {
    fields,
    verb: 'Created',
    assertAllowed: client => requireActiveFarm(client, fields.farmId),
  });
}

/** Gives a farm account a generated password, which ends its sessions. */
export function resetAccountPassword(context, id) {
  return resetPassword(context, ACCOUNT_RECORD_TYPE, id, 'farm');
}
