import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useTestServer } from '../support/testServer.js';
import { signInStaff } from './officeClient.js';
import { assertRefused } from './pageAssertions.js';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const server = useTestServer();

function encodeCursor(values) {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

for (const [description, path, expectedStatus, expectedText] of [
  ['a NUL byte', '/trace?q=04%00', 400, 'a character that is not allowed'],
  ['a repeated parameter', '/bins?q=1&q=2', 400, 'only one value'],
  [
    'an over-long search',
    `/intake?q=${'W'.repeat(101)}`,
    400,
    'up to 100 characters',
  ],
  ['an unknown tab', '/intake?tab=lost', 400, '“tab” is not valid'],
  ['a bad UUID in the path', '/farms/123', 400, '“id” is not valid'],
  ['a bad UUID in a filter', '/bins?farmId=123', 400, '“farmId” is not valid'],
  ['a bad escape in the path', '/bins/%E0', 400, 'not valid'],
  [
    'a submission ID out of range',
    '/intake/submissions/9999999999',
    400,
    '“id” is not valid',
  ],
  [
    'an undecodable cursor',
    '/bins?after=!',
    400,
    'page of the list is not valid',
  ],
  [
    'a cursor of the wrong type',
    `/audit?after=${encodeCursor(['first'])}`,
    400,
    'page of the list is not valid',
  ],
  [
    '31 February',
    '/trace/dispatches.csv?from=2027-02-31&to=2027-03-01',
    422,
    'a real date as the first day',
  ],
  [
    'the year 0',
    '/trace/dispatches.csv?from=0000-01-01&to=2027-03-01',
    422,
    'a real date as the first day',
  ],
  [
    'a missing date',
    '/trace/dispatches.csv?from=2027-03-01',
    422,
    'a real date as the last day',
  ],
  [
    'a reversed range',
    '/trace/dispatches.csv?from=2027-03-02&to=2027-03-01',
    422,
    'cannot be before the first day',
  ],
  ['an unknown page', '/weighbridge', 404, 'Page not found'],
  ['an unknown asset', '/assets/missing.css', 404, 'Page not found'],
  ['an unknown account', `/accounts/${UNKNOWN_ID}`, 404, 'Page not found'],
  ['an unknown submission', '/intake/submissions/999', 404, 'Page not found'],
  [
    'an unknown conflict',
    `/tag-conflicts/${UNKNOWN_ID}/${UNKNOWN_ID}`,
    404,
    'Page not found',
  ],
  ['a NUL byte as a bin code', '/bins/%00', 404, 'Page not found'],
  [
    'an export of an unknown bin',
    '/trace/trips.csv?q=999',
    404,
    'Page not found',
  ],
]) {
  test(`responds ${expectedStatus} to ${description}`, async () => {
    const office = await signInStaff(server);

    assertRefused(await office.open(path), expectedStatus, expectedText);
  });
}

for (const [description, fields, expectedStatus, expectedText] of [
  [
    'a NUL byte',
    { name: 'Fen\u0000side' },
    400,
    'a character that is not allowed',
  ],
  ['a repeated field', { name: ['Fenside', 'Orleton'] }, 400, 'only one value'],
  ['a bad form ID', { formId: '1' }, 400, '“formId” is not valid'],
  [
    'an oversized body',
    { name: 'W'.repeat(110_000) },
    413,
    'That form is too long',
  ],
  ['no fields', {}, 422, 'Enter the farm name.'],
]) {
  test(`responds ${expectedStatus} to a form with ${description}`, async () => {
    const office = await signInStaff(server);

    assertRefused(
      await office.submit('/farms/new', fields),
      expectedStatus,
      expectedText,
    );
  });
}

test('shows an error page without details when a query fails', async testContext => {
  const office = await signInStaff(server);
  await server.pool.query('ALTER TABLE bin_types RENAME TO unavailable');
  testContext.after(() =>
    server.pool.query('ALTER TABLE unavailable RENAME TO bin_types'),
  );

  const page = await office.open('/bin-types');

  assertRefused(page, 500, 'Something went wrong');
  assert.doesNotMatch(page.html, /bin_types/);
});
