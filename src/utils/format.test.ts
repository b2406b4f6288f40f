import {i18n} from '../i18n';
import {formatDateTime, formatDistance, formatYen} from './format';

// jest.config.js puts the phone in Los Angeles.
beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-03-01T00:00Z')});
  i18n.changeLanguage('en');
});

it.each([
  ['en', 'Wed, Mar 10 at 10:00 (Japan time)'],
  ['ja', '3月10日(水) 10:00 (日本時間)'],
])('shows clinic time and names the zone in %s', (language, expected) => {
  i18n.changeLanguage(language);

  expect(formatDateTime('2027-03-10T01:00Z', 'Asia/Tokyo')).toBe(expected);
});

it("keeps a time that falls in the phone's daylight-saving gap", () => {
  expect(formatDateTime('2027-03-14T02:30+09:00', 'Asia/Tokyo')).toContain(
    '02:30',
  );
});

it("does not name the phone's own zone", () => {
  expect(formatDateTime('2027-03-10T18:00Z', 'America/Los_Angeles')).toBe(
    'Wed, Mar 10 at 10:00',
  );
});

it.each([
  ['en', '¥6,600'],
  ['ja', '6,600円'],
])('formats a price in %s', (language, expected) => {
  i18n.changeLanguage(language);

  expect(formatYen(6600)).toBe(expected);
});

it.each([
  [640, '650 m'],
  [990, '1.0 km'],
  [397_200, '397 km'],
])('formats %i metres as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});
