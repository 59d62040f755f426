import { createFormatters } from './formatters';

const clock = { now: () => new Date(2027, 6, 15, 0, 30).getTime() };

test.each([
  ['en', 'formatTime', '2027-07-15T08:04', '08:04'],
  ['en', 'formatTime', clock.now(), '00:30'],
  ['en', 'formatWeekday', '2027-07-14', 'Wed'],
  ['en', 'formatDate', '2027-07-02', '2 July'],
  ['en', 'formatDate', '2026-07-02', '2 July 2026'],
  ['ro', 'formatDate', '2027-07-02', '2 iulie'],
  ['pl', 'formatDate', '2027-07-02', '2 lipca'],
  ['en', 'formatWeekdayDate', '2027-07-14', 'Wed 14 July'],
  ['en', 'formatDateTime', '2027-07-14T16:42', '14 July, 16:42'],
  ['en', 'formatFullDateTime', '2027-07-02T08:14', '2 July 2027, 08:14'],
  ['en', 'formatRelativeDateTime', '2027-07-15T00:05', 'today, 00:05'],
  ['en', 'formatRelativeDateTime', '2027-07-14T23:55', 'yesterday, 23:55'],
  ['pl', 'formatRelativeDateTime', '2027-07-14T23:55', 'wczoraj, 23:55'],
  ['en', 'formatRelativeDateTime', '2027-07-13T23:55', '13 July, 23:55'],
  ['en', 'formatRelativeDateTime', '2027-07-16T09:00', '16 July, 09:00'],
  ['en', 'formatNumber', 10000, '10,000'],
  ['ro', 'formatNumber', 10000, '10.000'],
  ['en', 'formatTonnes', 0, '0\u00A0t'],
  ['en', 'formatTonnes', 18000, '18.0\u00A0t'],
  ['pl', 'formatTonnes', 12200, '12,2\u00A0t'],
])('in %s, %s(%p) returns %p', (language, formatterName, value, expected) => {
  const formatters = createFormatters(language, clock);

  expect(formatters[formatterName](value)).toBe(expected);
});
