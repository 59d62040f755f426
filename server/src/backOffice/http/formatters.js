import { COUNT_CAP } from '../queries/cappedCount.js';

const LOCALE = 'en-GB';
const KG_PER_TONNE = 1000;

const numberFormat = new Intl.NumberFormat(LOCALE);
const tonneFormat = new Intl.NumberFormat(LOCALE, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

/** Returns the form of a noun that agrees with `count`. */
export function pluralizeNoun(count, singular, plural = `${singular}s`) {
  return count === 1 ? singular : plural;
}

/** Formats a count with its noun, such as `1 bin` or `1,200 bins`. */
export function formatCount(count, singular, plural) {
  return `${numberFormat.format(count)} ${pluralizeNoun(count, singular, plural)}`;
}

/** Formats a result of `queryCappedCount`, such as `12` or `99+`. */
export function formatCappedCount(count) {
  return count > COUNT_CAP ? `${COUNT_CAP}+` : String(count);
}

/** Formats kilograms as tonnes without the unit, such as `12.2`. */
export function formatTonnes(weightKg) {
  return tonneFormat.format(weightKg / KG_PER_TONNE);
}

/** Creates formatters of timestamps in `timeZone`. */
export function createTimeFormatters(timeZone) {
  const createFormatter = options => {
    const format = new Intl.DateTimeFormat(LOCALE, { timeZone, ...options });
    return timestamp => format.format(new Date(timestamp)).replace(',', '');
  };
  const formatFullDate = createFormatter({ dateStyle: 'full' });
  const formatClock = createFormatter({ timeStyle: 'short' });
  const formatYear = createFormatter({ year: 'numeric' });
  const formatShortDay = createFormatter({ day: 'numeric', month: 'short' });
  const formatWeekday = createFormatter({
    weekday: 'short',
    day: 'numeric',
    month: 'long',
  });

  function formatYearSuffix(timestamp) {
    const year = formatYear(timestamp);
    return year === formatYear(Date.now()) ? '' : ` ${year}`;
  }

  return {
    /** `Thursday 15 July 2027` */
    formatFullDate,
    /** `Wed 14 July`, with the year unless it is the current one. */
    formatDay: timestamp =>
      formatWeekday(timestamp) + formatYearSuffix(timestamp),
    /** `14 Jul 2027, 08:52` */
    formatDateTime: timestamp =>
      `${formatShortDay(timestamp)} ${formatYear(timestamp)}, ${formatClock(timestamp)}`,
    /** `08:52` on the day of `reference`, otherwise `14 Jul, 08:52`. */
    formatTime: (timestamp, reference = Date.now()) =>
      formatFullDate(timestamp) === formatFullDate(reference)
        ? formatClock(timestamp)
        : `${formatShortDay(timestamp)}${formatYearSuffix(timestamp)}, ${formatClock(timestamp)}`,
  };
}
