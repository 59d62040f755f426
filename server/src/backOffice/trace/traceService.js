import { z } from 'zod';
import { listBinRecords } from '../bins/binRepository.js';
import { listQuerySchema } from '../http/validation.js';
import { normalizeCode } from '../public/scripts/codeText.js';
import { listRefusedSubmitsByDispatchNumber } from '../refusals/refusalRepository.js';
import { countOpenTagConflicts } from '../tagConflicts/tagConflictRepository.js';
import {
  findTraceSubjects,
  getTripTotals,
  listTrips,
} from './traceRepository.js';

/** `match` is the index of the subject to follow when `q` identifies several. */
export const traceQuerySchema = listQuerySchema.extend({
  match: z.coerce.number().int().min(0).default(0),
});

async function getBinHistory(pool, code) {
  const binRecords = await listBinRecords(pool, code);
  const bin = binRecords.at(-1);
  const tagIds = bin.status === 'retired' ? [] : [bin.tagA, bin.tagB];
  return {
    bin,
    binRecords,
    conflictCount: await countOpenTagConflicts(pool, tagIds),
  };
}

/**
 * Traces a tag ID, bin code or dispatch number. `subject` is undefined if no
 * bin or submission matches; `refusalPage` can have rows even then.
 */
export async function getTrace(pool, query) {
  const [subjects, refusalPage] = await Promise.all([
    findTraceSubjects(pool, query.q),
    listRefusedSubmitsByDispatchNumber(pool, query.q),
  ]);
  const subject = subjects[query.match];
  if (!subject) {
    return { refusalPage };
  }
  const [totals, page, binHistory] = await Promise.all([
    getTripTotals(pool, subject),
    listTrips(pool, subject, query),
    subject.kind === 'bin' ? getBinHistory(pool, subject.name) : {},
  ]);
  return {
    subjects,
    subject,
    totals,
    page,
    refusalPage,
    searchedTagId: normalizeCode(query.q),
    ...binHistory,
  };
}
