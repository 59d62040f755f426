import { z } from 'zod';
import { listBinRecords } from '../bins/binRepository.js';
import { listQuerySchema } from '../http/validation.js';
import { toSearchKey } from '../queries/searchText.js';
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

/** Traces a tag ID, bin code or dispatch number. Without a match, `subject` is undefined. */
export async function getTrace(pool, query) {
  const subjects = await findTraceSubjects(pool, query.q);
  const subject = subjects[query.match];
  if (!subject) {
    return {};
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
    searchKey: toSearchKey(query.q),
    ...binHistory,
  };
}
