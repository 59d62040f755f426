import { z } from 'zod';
import { defineRequiredText } from '../http/validation.js';

const MAX_CAPACITY_KG = 5000;
const CAPACITY_MESSAGE = `Enter the capacity as a number from 1 to ${MAX_CAPACITY_KG}.`;

const capacitySchema = z.coerce
  .number(CAPACITY_MESSAGE)
  .min(1, CAPACITY_MESSAGE)
  .max(MAX_CAPACITY_KG, CAPACITY_MESSAGE);

/** @type {import('../records/recordService.js').RecordType} */
export const BIN_TYPE_RECORD_TYPE = {
  table: 'bin_types',
  label: 'bin type',
  path: '/office/bin-types',
  nameField: 'name',
  editSchema: z.object({
    name: defineRequiredText('name', 40),
    capacityKg: capacitySchema,
  }),
  auditedFields: { name: 'Name', capacityKg: 'Capacity (kg)' },
  constraintErrors: {
    bin_types_name_key: { name: 'Another bin type has this name.' },
  },
};
