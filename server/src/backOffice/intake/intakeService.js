import { findMatchingFarmIds } from '../farms/farmRepository.js';
import {
  toContainsPattern,
  toPrefixPattern,
  toSearchKey,
} from '../queries/searchText.js';
import { countRefusedSubmits } from '../refusals/refusalRepository.js';
import { getRefusalPage } from '../refusals/refusalService.js';
import {
  countAwaitingReturn,
  listAwaitingReturn,
  listQueue,
  listQueueTotals,
  searchSubmissions,
} from './intakeRepository.js';

const TRIGRAM_LENGTH = 3;

// A trigram index can find a shorter key only at the start of a value.
function toKeyPattern(searchText) {
  const key = toSearchKey(searchText);
  return key.length < TRIGRAM_LENGTH
    ? toPrefixPattern(key)
    : toContainsPattern(key);
}

function getTabPage(pool, timeZone, query) {
  switch (query.tab) {
    case 'bins-out':
      return listAwaitingReturn(pool, query);
    case 'refused':
      return getRefusalPage(pool, null, query);
    case 'all':
      return listQueue(pool, { timeZone }, query);
    default:
      return listQueue(pool, { timeZone, status: query.tab }, query);
  }
}

/** Returns today's figures and one page of the list that `query.tab` names. */
export async function getIntake(pool, timeZone, query) {
  const [totals, awaitingReturnCount, refusedCount, page] = await Promise.all([
    listQueueTotals(pool, timeZone),
    countAwaitingReturn(pool),
    countRefusedSubmits(pool),
    getTabPage(pool, timeZone, query),
  ]);
  const totalsByStatus = Object.fromEntries(
    totals.map(total => [total.status, total]),
  );
  return { totalsByStatus, awaitingReturnCount, refusedCount, page };
}

/** Finds submissions and refused submits by dispatch number, farm or vehicle. */
export async function searchIntake(pool, query) {
  const search = {
    keyPattern: toKeyPattern(query.q),
    farmIds: await findMatchingFarmIds(pool, query.q),
  };
  const [page, refusalPage] = await Promise.all([
    searchSubmissions(pool, search, query),
    getRefusalPage(pool, search, {}),
  ]);
  return { page, refusalPage };
}
