import i18n from '@/services/i18n';
import { createDateFormatters, resolveTimeZone } from '@/utils/dates';

// Saturday 10 July, 14:30 in Mexico City.
const NOW = new Date('2027-07-10T20:30:00Z');

function createFormatters(language) {
  return createDateFormatters({ timeZone: 'America/Mexico_City', language, now: NOW, t: i18n.getFixedT(language) });
}

test.each([
  ['formatDayTime', '2027-07-11T05:30:00Z', 'Today, 23:30', 'Hoy, 23:30'],
  ['formatDay', '2027-07-11T06:00:00Z', 'Tomorrow', 'Mañana'],
  ['formatDay', '2027-07-05T18:00:00Z', 'Monday', 'Lunes'],
  ['formatDay', '2027-07-03T18:00:00Z', '3 Jul', '3 jul'],
  ['formatDate', '2026-12-24T18:00:00Z', '24 Dec 2026', '24 dic 2026'],
  ['formatDate', '2027-07-01', '1 Jul', '1 jul'],
  ['formatMoment', '2027-07-10T04:00:00Z', 'yesterday at 22:00', 'ayer a las 22:00'],
  ['formatMoment', '2027-07-05T18:00:00Z', 'on Monday at 12:00', 'el lunes a las 12:00'],
  ['formatTimeOrDay', '2027-07-10T15:05:00Z', '09:05', '09:05'],
  ['formatTimeOrMoment', '2027-07-10T04:00:00Z', 'yesterday, 22:00', 'ayer, 22:00'],
  ['formatAge', '2027-07-10T20:31:00Z', 'Now', 'Ahora'],
  ['formatAge', '2027-07-10T20:18:00Z', '12\u00a0min', '12\u00a0min'],
  ['formatAge', '2027-07-10T15:05:00Z', '5\u00a0h', '5\u00a0h'],
  ['formatAge', '2027-07-04T18:00:00Z', '6\u00a0days', '6\u00a0días'],
  ['formatDuration', '2027-07-10T18:05:00Z', '2\u00a0h\u00a025\u00a0min', '2\u00a0h\u00a025\u00a0min'],
  ['formatDuration', '2027-07-09T18:00:00Z', '1\u00a0day', '1\u00a0día'],
  ['getDayKey', '2027-07-11T05:30:00Z', '2027-07-10', '2027-07-10'],
])("%s(%s) is '%s' or '%s' in the complex's time zone", (formatterName, value, expectedEnglish, expectedSpanish) => {
  expect(createFormatters('en')[formatterName](value)).toBe(expectedEnglish);
  expect(createFormatters('es')[formatterName](value)).toBe(expectedSpanish);
});

test.each([
  ['America/New_York', '2027-03-14T06:59:00Z', '01:59'],
  ['America/New_York', '2027-03-14T07:00:00Z', '03:00'],
  ['America/St_Johns', '2027-01-10T12:00:00.123456Z', '08:30'],
  ['+05:30', '2027-07-10T14:30:00-06:00', '02:00'],
])('formatTime applies the offset that %s has at %s', (timeZone, value, expectedTime) => {
  const { formatTime } = createDateFormatters({ timeZone, language: 'en', now: NOW, t: i18n.t });

  expect(formatTime(value)).toBe(expectedTime);
});

test('uses the UTC offset when the device does not know the time zone', () => {
  expect(resolveTimeZone({ timeZone: 'Unknown/Zone', utcOffset: '+05:30' }, NOW)).toBe('+05:30');
});
