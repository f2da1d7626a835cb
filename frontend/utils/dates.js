import { tzOffset } from '@date-fns/tz';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';

const LOCALE_BY_LANGUAGE = { en: enUS, es };
const DAY_NAME_BY_DAYS_AGO = { '-1': 'tomorrow', 0: 'today', 1: 'yesterday' };
const DAY_KEY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const DAYS_PER_WEEK = 7;

/** Returns the complex's `timeZone`, or its `utcOffset` when the device does not know that zone name. */
export function resolveTimeZone({ timeZone, utcOffset }, now) {
  return Number.isNaN(tzOffset(timeZone, now)) ? utcOffset : timeZone;
}

/**
 * Returns the wall-clock time of `value` in `timeZone`. It makes one Intl call, where formatting a TZDate makes about
 * ten, and on Hermes each of them is a slow call into the platform.
 */
function convertToZone(value, timeZone) {
  const date = new Date(value);
  const [dayKey, time] = addMinutes(date, tzOffset(timeZone, date)).toISOString().split('T');
  return { dayKey, time: time.slice(0, 'HH:mm'.length) };
}

/** Returns date formatters for `timeZone` and `language`. Each accepts an ISO string, a timestamp or a Date. */
export function createDateFormatters({ timeZone, language, now, t }) {
  const getDayKey = (value) => (DAY_KEY_PATTERN.test(value) ? value : convertToZone(value, timeZone).dayKey);
  const todayKey = convertToZone(now, timeZone).dayKey;
  const formatPattern = (value, pattern) =>
    format(parseISO(getDayKey(value)), pattern, { locale: LOCALE_BY_LANGUAGE[language] });
  const countDaysAgo = (value) => (Date.parse(todayKey) - Date.parse(getDayKey(value))) / millisecondsInDay;
  const countMinutes = (from, to) => Math.max(differenceInMinutes(to, from), 0);
  const formatTime = (value) => convertToZone(value, timeZone).time;

  function formatDate(value) {
    const isCurrentYear = formatPattern(value, 'y') === formatPattern(todayKey, 'y');
    return formatPattern(value, isCurrentYear ? 'd MMM' : 'd MMM y');
  }

  function formatDayInSentence(value) {
    const daysAgo = countDaysAgo(value);
    if (daysAgo in DAY_NAME_BY_DAYS_AGO) return t(`common:dates.${DAY_NAME_BY_DAYS_AGO[daysAgo]}`);
    return daysAgo > 0 && daysAgo < DAYS_PER_WEEK ? formatPattern(value, 'EEEE') : formatDate(value);
  }

  function formatDay(value) {
    const day = formatDayInSentence(value);
    return day[0].toUpperCase() + day.slice(1);
  }

  function formatMoment(value) {
    const parts = { day: formatDayInSentence(value), time: formatTime(value) };
    return countDaysAgo(value) in DAY_NAME_BY_DAYS_AGO
      ? t('common:dates.relativeMoment', parts)
      : t('common:dates.absoluteMoment', parts);
  }

  function formatDuration(from, to = now) {
    const totalMinutes = countMinutes(from, to);
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    if (totalMinutes >= MINUTES_PER_DAY)
      return t('common:dates.days', { count: Math.floor(totalMinutes / MINUTES_PER_DAY) });
    if (hours === 0) return t('common:dates.minutes', { minutes });
    return minutes === 0 ? t('common:dates.hours', { hours }) : t('common:dates.hoursAndMinutes', { hours, minutes });
  }

  function formatAge(value) {
    const minutes = countMinutes(value, now);
    if (minutes === 0) return t('common:dates.now');
    if (minutes < MINUTES_PER_HOUR) return t('common:dates.minutes', { minutes });
    const daysAgo = countDaysAgo(value);
    if (daysAgo === 0) return t('common:dates.hours', { hours: Math.floor(minutes / MINUTES_PER_HOUR) });
    return daysAgo === 1 ? formatDay(value) : t('common:dates.days', { count: daysAgo });
  }

  return {
    getDayKey,
    formatTime,
    formatDate,
    formatDay,
    formatMoment,
    formatDuration,
    formatAge,
    formatDayTime: (value) => `${formatDay(value)}, ${formatTime(value)}`,
    formatTimeOrDay: (value) => (countDaysAgo(value) === 0 ? formatTime(value) : formatDay(value)),
    formatTimeOrMoment: (value) =>
      countDaysAgo(value) === 0 ? formatTime(value) : `${formatDayInSentence(value)}, ${formatTime(value)}`,
  };
}
