import { normalizeTagId, parseTagId } from './tagId';

test.each(['04a2b9', '04:a2:b9', ' 04 A2-b9 '])(
  'normalizes %j to upper-case hex',
  text => {
    expect(normalizeTagId(text)).toBe('04A2B9');
  },
);

test.each([
  ['four-byte', '1A2B3C4D'],
  ['seven-byte', '04A2B91C5F6E80'],
  ['eight-byte', 'E00401007E113CAD'],
  ['ten-byte', '04A2B91C5F6E80112233'],
])('accepts a %s ID', (_length, tagId) => {
  expect(parseTagId(tagId.toLowerCase())).toEqual({ tagId });
});

test('rejects a four-byte ID that starts with 08 as random', () => {
  expect(parseTagId('08A1B2C3')).toEqual({ rejectionReason: 'randomId' });
});

test('accepts a longer ID that starts with 08', () => {
  expect(parseTagId('08A1B2C3D4E5F6')).toEqual({ tagId: '08A1B2C3D4E5F6' });
});

test.each([
  undefined,
  '',
  '04A2B9',
  '04A2B91C5',
  '04A2B91G',
  '04A2B91C5F6E8011223344',
])('rejects %j as an incomplete read', hardwareId => {
  expect(parseTagId(hardwareId)).toEqual({ rejectionReason: 'tagLost' });
});
