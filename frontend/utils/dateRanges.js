import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

const DAYS_AGO_BY_PRESET = {
  today: { from: 0, to: 0 },
  yesterday: { from: 1, to: 1 },
  last7Days: { from: 6, to: 0 },
  last30Days: { from: 29, to: 0 },
};

export const DATE_PRESETS = [...Object.keys(DAYS_AGO_BY_PRESET), 'allTime'];

function subtractDays(dayKey, dayCount) {
  return format(subDays(parseISO(dayKey), dayCount), 'yyyy-MM-dd');
}

/** Returns the inclusive `from` and `to` days of a date filter. Presets are relative to `todayKey`. */
export function resolveDateRange({ preset, from, to }, todayKey) {
  if (preset === 'allTime') return {};
  if (preset === 'custom') return { from, to };
  const daysAgo = DAYS_AGO_BY_PRESET[preset];
  return { from: subtractDays(todayKey, daysAgo.from), to: subtractDays(todayKey, daysAgo.to) };
}

/** Accepts the two days in either order. */
export function buildCustomRange(firstDayKey, secondDayKey) {
  const [from, to] = [firstDayKey, secondDayKey].sort();
  return { preset: 'custom', from, to };
}
