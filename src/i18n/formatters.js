// Metro does not tree-shake, so date-fns is imported by subpath.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { pl } from 'date-fns/locale/pl';
import { ro } from 'date-fns/locale/ro';
import { parseISO } from 'date-fns/parseISO';

import i18n from './index';

const DATE_LOCALES = { en: enGB, ro, pl };
const RELATIVE_KEYS_BY_DAY_OFFSET = { 0: 'today_at', 1: 'yesterday_at' };
const KILOGRAMS_PER_TONNE = 1000;

// Unlike `new Date`, `parseISO` reads a date-only string as local midnight.
const parseDate = value =>
  typeof value === 'string' ? parseISO(value) : value;

/**
 * Creates the date and number formatters of one language. A date argument is
 * an ISO 8601 string, epoch milliseconds or a Date, and is shown in local time.
 *
 * @param {string} language A code from `LANGUAGES`.
 * @param {{ now: () => number }} clock
 */
export const createFormatters = (language, clock) => {
  const t = i18n.getFixedT(language, 'common');
  const numberFormat = new Intl.NumberFormat(language);
  const tonnesFormat = new Intl.NumberFormat(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  const formatPattern = (date, pattern) =>
    format(parseDate(date), pattern, { locale: DATE_LOCALES[language] });

  const formatTime = date => formatPattern(date, 'HH:mm');

  const formatWeekday = date => formatPattern(date, 'EEE');

  const formatDate = date => {
    const isCurrentYear = isSameYear(parseDate(date), clock.now());
    return formatPattern(date, isCurrentYear ? 'd MMMM' : 'd MMMM yyyy');
  };

  const formatDateTime = date => `${formatDate(date)}, ${formatTime(date)}`;

  const formatRelativeDateTime = date => {
    const dayOffset = differenceInCalendarDays(clock.now(), parseDate(date));
    const key = RELATIVE_KEYS_BY_DAY_OFFSET[dayOffset];
    return key ? t(key, { time: formatTime(date) }) : formatDateTime(date);
  };

  const formatTonnes = weightKg =>
    t('weight_tonnes', {
      value:
        weightKg === 0
          ? '0'
          : tonnesFormat.format(weightKg / KILOGRAMS_PER_TONNE),
    });

  return {
    formatTime,
    formatWeekday,
    formatDate,
    formatWeekdayDate: date => `${formatWeekday(date)} ${formatDate(date)}`,
    formatDateTime,
    formatFullDateTime: date => formatPattern(date, 'd MMMM yyyy, HH:mm'),
    formatRelativeDateTime,
    formatNumber: value => numberFormat.format(value),
    formatTonnes,
  };
};
