import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

const HOUR_MS = 60 * 60 * 1000;
const LAST_HOUR_TODAY = 14.5;

/**
 * Returns the ISO time of the fractional local `hour`, `daysAgo` days before
 * `nowMs`. Before `LAST_HOUR_TODAY`, today's hours are scaled to end by `nowMs`.
 */
export const getSeedTimestamp = (nowMs, daysAgo, hour) => {
  const dayStartMs = startOfDay(subDays(nowMs, daysAgo)).getTime();
  const hourMs = Math.min(HOUR_MS, (nowMs - dayStartMs) / LAST_HOUR_TODAY);
  return new Date(dayStartMs + hour * hourMs).toISOString();
};
