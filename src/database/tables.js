import { defineTable } from './defineTable';

export const binTypesTable = defineTable('bin_types', {
  plain: ['id', 'name', 'capacityKg'],
  boolean: ['active'],
});

export const binsTable = defineTable('bins', {
  plain: [
    'id',
    'code',
    'binTypeId',
    'tagA',
    'tagB',
    'status',
    'batchId',
    'addedToBatchAt',
    'notes',
    'createdByName',
    'createdAt',
    'syncState',
  ],
  boolean: ['deleted'],
  json: ['serverCopy'],
});

export const batchesTable = defineTable('batches', {
  plain: [
    'id',
    'localNumber',
    'status',
    'fruitDispatchNumber',
    'haulierName',
    'vehicleReg',
    'driverName',
    'notes',
    'rejectReason',
    'confirmedByName',
    'confirmedAt',
    'createdAt',
    'updatedAt',
    'syncState',
  ],
  boolean: ['deleted'],
  json: ['binIds', 'omittedBinIds', 'events', 'serverCopy'],
});

export const operationsTable = defineTable('operations', {
  plain: ['id', 'action', 'entityId', 'createdAt', 'attempts', 'lastError'],
  json: ['payload', 'refusal'],
});
