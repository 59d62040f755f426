import { countUndecidedSubmissions } from '../intake/intakeRepository.js';
import { countOpenTagConflicts } from '../tagConflicts/tagConflictRepository.js';

const SECTIONS = [
  { name: 'intake', label: 'Intake', icon: 'fileTrayFull' },
  { name: 'trace', label: 'Trace', icon: 'gitBranch' },
  { name: 'bins', label: 'Bins', icon: 'cube' },
  { name: 'tag-conflicts', label: 'Tag conflicts', icon: 'warning' },
  { name: 'farms', label: 'Farms', icon: 'leaf' },
  { name: 'accounts', label: 'Accounts', icon: 'people' },
  { name: 'bin-types', label: 'Bin types', icon: 'shapes' },
  { name: 'staff', label: 'Staff', icon: 'idCard' },
  { name: 'audit', label: 'Audit trail', icon: 'time' },
];

/** Creates middleware that gives views the sidebar's sections and their counts. */
export function createNavigationLoader(pool) {
  return async (request, response, next) => {
    const currentName = request.path.split('/')[1];
    const countByName = {
      intake: await countUndecidedSubmissions(pool),
      'tag-conflicts': await countOpenTagConflicts(pool),
    };
    response.locals.sections = SECTIONS.map(section => ({
      ...section,
      count: countByName[section.name],
      isCurrent: section.name === currentName,
    }));
    next();
  };
}
