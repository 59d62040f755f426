import { z } from 'zod';
import { requireFound } from '../http/errors.js';
import { parseForm } from '../http/validation.js';
import { findTraceSubjects, listTrips } from '../trace/traceRepository.js';
import { listBinTrips, listSubmissionsInRange } from './exportRepository.js';

const EARLIEST_DATE = '1900-01-01';

/** @typedef {{fileName: string, binTripPages: AsyncIterable<object[]>}} CsvExport */

function defineDate(label) {
  const error = `Enter a real date as the ${label}.`;
  return z.iso
    .date({ error, abort: true })
    .refine(date => date >= EARLIEST_DATE, error);
}

const dateRangeSchema = z
  .object({ from: defineDate('first day'), to: defineDate('last day') })
  .refine(range => range.from <= range.to, {
    path: ['to'],
    error: 'The last day cannot be before the first day.',
  });

// Reads one page of submissions at a time, so memory stays flat and a slow
// download holds no database connection.
async function* readBinTripPages(pool, listSubmissions, options) {
  let after;
  do {
    const page = await listSubmissions({ after });
    const submissionIds = page.rows.map(submission => submission.id);
    yield await listBinTrips(pool, { submissionIds, ...options });
    after = page.nextCursor;
  } while (after);
}

/**
 * Exports every trip of the subject of a trace.
 * @returns {Promise<CsvExport>}
 */
export async function createTraceExport(pool, timeZone, query) {
  const subjects = await findTraceSubjects(pool, query.q);
  const subject = requireFound(subjects[query.match]);
  const binCode = subject.kind === 'bin' ? subject.name : null;
  const listSubmissions = cursors => listTrips(pool, subject, cursors);
  return {
    fileName: `cassis-trace-${subject.name}.csv`,
    binTripPages: readBinTripPages(pool, listSubmissions, {
      binCode,
      timeZone,
    }),
  };
}

/**
 * Exports every bin submitted on the dates `form.from` to `form.to` in `timeZone`.
 * @returns {CsvExport}
 */
export function createDispatchExport(pool, timeZone, form) {
  const { from, to } = parseForm(dateRangeSchema, form);
  const listSubmissions = cursors =>
    listSubmissionsInRange(pool, { from, to, timeZone }, cursors);
  return {
    fileName: `cassis-dispatches-${from}-to-${to}.csv`,
    binTripPages: readBinTripPages(pool, listSubmissions, { timeZone }),
  };
}
