import { findMatchingFarmIds } from '../farms/farmRepository.js';
import {
  querySearchKey,
  toContainsPattern,
  toPrefixPattern,
} from '../queries/searchText.js';
import {
  countRefusedSubmits,
  listOpenRefusedSubmits,
  searchRefusedSubmits,
} from '../refusals/refusalRepository.js';
import {
  countAwaitingReturn,
  listAwaitingReturn,
  listQueue,
  listQueueTotals,
  searchSubmissions,
} from './intakeRepository.js';

const TRIGRAM_LENGTH = 3;

// A trigram index can find a shorter key only at the start of a value.
function toKeyPattern(key) {
  return key.length < TRIGRAM_LENGTH
    ? toPrefixPattern(key)
    : toContainsPattern(key);
}

function getTabPage(pool, timeZone, query) {
  switch (query.tab) {
    case 'bins-out':
      return listAwaitingReturn(pool, query);
    case 'refused':
      return listOpenRefusedSubmits(pool, query);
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
  const searchKey = await querySearchKey(pool, query.q);
  const search = {
    keyPattern: toKeyPattern(searchKey),
    farmIds: await findMatchingFarmIds(pool, searchKey),
  };
  const [page, refusalPage] = await Promise.all([
    searchSubmissions(pool, search, query),
    searchRefusedSubmits(pool, search),
  ]);
  return { page, refusalPage };
}
