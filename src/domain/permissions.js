const ROLES_BY_PERMISSION = {
  listBins: ['grower', 'harvester'],
  editBin: ['grower'],
  deleteBin: ['grower'],
  listSubmittedBatches: ['grower', 'logistics'],
  submitBatch: ['grower', 'logistics'],
  reopenBatch: ['grower', 'logistics'],
  deleteBatch: ['grower'],
};

/**
 * Tells whether a role has a permission. Every role may register bins and
 * build drafts, so those actions have no permission.
 * @param {'grower'|'logistics'|'harvester'} role
 * @param {keyof typeof ROLES_BY_PERMISSION} permission
 */
export const hasPermission = (role, permission) =>
  ROLES_BY_PERMISSION[permission].includes(role);
