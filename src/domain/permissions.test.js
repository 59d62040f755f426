import { ACTIONS } from '../../server/src/sync/rules';
import { hasPermission } from './permissions';

const ROLES = ['grower', 'logistics', 'harvester'];

test.each([
  'editBin',
  'deleteBin',
  'submitBatch',
  'reopenBatch',
  'deleteBatch',
])('offers %s to exactly the roles that the server allows', action => {
  expect(ROLES.filter(role => hasPermission(role, action))).toEqual(
    ACTIONS[action].roles,
  );
});
