import { stringify } from 'csv-stringify/sync';

const IDENTIFIER_KEYS = [
  'fruitDispatchNumber',
  'growerCode',
  'tagA',
  'tagB',
  'vehicleReg',
];
// A spreadsheet reads 04123456789080, 0412E345 or 12-07-27 as a number or date and alters it.
const NUMBER_OR_DATE_PATTERN = /^\d[\d\s./-]*(E-?\d+)?$/;

function getColumnHeaders(timeZone) {
  return {
    fruitDispatchNumber: 'Dispatch number',
    farmName: 'Farm',
    growerCode: 'Grower code',
    localNumber: 'Batch',
    submissionNumber: 'Submission',
    status: 'Status',
    code: 'Bin code',
    tagA: 'Tag A',
    tagB: 'Tag B',
    binTypeName: 'Bin type',
    capacityKg: 'Estimated weight (kg)',
    haulierName: 'Haulier',
    vehicleReg: 'Vehicle',
    driverName: 'Driver',
    localLoadedAt: `Loaded at (${timeZone})`,
    loadedByName: 'Loaded by',
    localConfirmedAt: `Submitted at (${timeZone})`,
    confirmedByName: 'Submitted by',
    localReceivedAt: `Received at (${timeZone})`,
    localDecidedAt: `Decided at (${timeZone})`,
    decidedByName: 'Decided by',
    rejectReason: 'Reason for rejection',
    notes: 'Notes',
  };
}

function escapeIdentifier(value, { column }) {
  const isAmbiguous =
    IDENTIFIER_KEYS.includes(column) && NUMBER_OR_DATE_PATTERN.test(value);
  return isAmbiguous ? `'${value}` : value;
}

/**
 * Yields CSV that is safe to open in a spreadsheet, one chunk for each page of
 * bin trips. A chunk for each row would cost a gzip call for each row.
 * @param {AsyncIterable<object[]>} binTripPages At least one, which may be empty.
 * @param {string} timeZone
 */
export async function* formatCsv(binTripPages, timeZone) {
  let isFirstPage = true;
  for await (const binTrips of binTripPages) {
    yield stringify(binTrips, {
      columns: getColumnHeaders(timeZone),
      header: isFirstPage,
      // Without a byte order mark, Excel decodes the file in the system code page.
      bom: isFirstPage,
      record_delimiter: 'windows',
      quoted_string: true,
      escape_formulas: true,
      cast: { string: escapeIdentifier },
    });
    isFirstPage = false;
  }
}
