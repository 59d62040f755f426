import { z } from 'zod';
import { createFieldError } from '../http/errors.js';
import { defineRequiredText } from '../http/validation.js';
import { findRecordById } from '../records/recordRepository.js';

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

/** Returns an active farm, or refuses the form with `message` on its `farmId` field. */
export async function requireActiveFarm(
  client,
  farmId,
  message = 'Choose a farm that is active.',
) {
  const farm = await findRecordById(client, 'farms', farmId);
  if (!farm?.active) {
    throw createFieldError({ farmId: message });
  }
  return farm;
}
