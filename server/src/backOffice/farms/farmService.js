import { z } from 'zod';
import { createFieldError } from '../http/errors.js';
import { defineRequiredText } from '../http/validation.js';
import { findRecord } from '../records/recordRepository.js';

export const farmIdSchema = z.guid('Choose a farm.').toLowerCase();

/** @type {import('../records/recordService.js').RecordType} */
export const FARM_RECORD_TYPE = {
  table: 'farms',
  label: 'farm',
  path: '/office/farms',
  nameField: 'name',
  editSchema: z.object({
    name: defineRequiredText('farm name', 80),
    growerCode: defineRequiredText('grower code', 20).toUpperCase(),
  }),
  auditedFields: { name: 'Name', growerCode: 'Grower code' },
  constraintErrors: {
    farms_grower_code_key: { growerCode: 'Another farm has this grower code.' },
  },
};

/** Returns the farm chosen in a form's `farmId` field, or refuses the form. */
export async function requireActiveFarm(client, farmId) {
  const farm = await findRecord(client, 'farms', farmId);
  if (!farm?.active) {
    throw createFieldError({ farmId: 'Choose a farm that is active.' });
  }
  return farm;
}
