import { z } from 'zod';
import { createConflictError, createFieldError } from '../http/errors.js';
import {
  defineOptionalText,
  defineRequiredText,
  parseForm,
} from '../http/validation.js';
import {
  resetPassword,
  usernameSchema,
  writeRecordWithPassword,
} from '../records/credentialService.js';
import { lockActiveStaffIds } from './staffRepository.js';

const COMMAND_ACTOR = { id: null, displayName: 'Server command' };

const editSchema = z.object({
  displayName: defineRequiredText('name', 80),
  jobTitle: defineOptionalText('job title', 60).default(''),
});
const createSchema = editSchema.extend({ username: usernameSchema });

const passwordSchema = z
  .object({
    currentPassword: z
      .string()
      .min(1, 'Enter your current password.')
      .prefault(''),
    newPassword: z
      .string()
      .min(12, 'The new password needs at least 12 characters.')
      .max(200, 'The new password can have up to 200 characters.')
      .prefault(''),
    repeatedPassword: z.string().default(''),
  })
  .refine(form => form.newPassword === form.repeatedPassword, {
    path: ['repeatedPassword'],
    error: 'The two new passwords are not the same.',
  });

// The lock stops two people from deactivating each other at the same moment.
async function assertCanDeactivate(client, id, actor) {
  const activeIds = await lockActiveStaffIds(client);
  if (activeIds.every(activeId => activeId === id)) {
    throw createConflictError(
      'The last active staff account cannot be deactivated.',
    );
  }
  if (id === actor.id) {
    throw createConflictError('Ask a colleague to deactivate your account.');
  }
}

/** @type {import('../records/recordService.js').RecordType} */
export const STAFF_RECORD_TYPE = {
  table: 'staff_accounts',
  label: 'staff account',
  path: '/office/staff',
  nameField: 'displayName',
  editSchema,
  auditedFields: {
    displayName: 'Name',
    username: 'Username',
    jobTitle: 'Job title',
  },
  constraintErrors: {
    staff_accounts_username_key: {
      username: 'Another staff account has this username.',
    },
  },
  assertCanDeactivate,
};

/** Creates a staff account. Without a `password`, one is generated. */
export function addStaff(context, form, password) {
  const change = { fields: parseForm(createSchema, form), verb: 'Created' };
  return writeRecordWithPassword(context, STAFF_RECORD_TYPE, change, password);
}

/**
 * Creates a staff account from a command or script, with nobody signed in.
 * @param {import('pg').Pool} pool
 * @param {{username: string, displayName: string, jobTitle?: string, password?: string}} account
 * @returns {Promise<{id: string, username: string, displayName: string, password: string}>}
 */
export async function createStaffAccount(pool, { password, ...fields }) {
  const context = { pool, actor: COMMAND_ACTOR };
  const { record, credentials } = await addStaff(context, fields, password);
  return { id: record.id, ...credentials };
}

/** Resets a colleague's password. The actor's own needs `changeOwnPassword`. */
export function resetStaffPassword(context, id) {
  if (id === context.actor.id) {
    throw createConflictError('Use Change password for your own account.');
  }
  return resetPassword(context, STAFF_RECORD_TYPE, id, 'staff');
}

/**
 * Changes the actor's password, which ends all their sessions.
 * @param {(password: string) => Promise<object | null>} verifyCurrentPassword
 */
export async function changeOwnPassword(context, form, verifyCurrentPassword) {
  const { currentPassword, newPassword } = parseForm(passwordSchema, form);
  if (!(await verifyCurrentPassword(currentPassword))) {
    throw createFieldError({
      currentPassword: 'That is not your current password.',
    });
  }
  const change = { id: context.actor.id, verb: 'Changed the password of' };
  const { path } = await writeRecordWithPassword(
    context,
    STAFF_RECORD_TYPE,
    change,
    newPassword,
  );
  return { path, notice: 'Your password has been changed.' };
}
