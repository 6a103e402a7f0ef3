import { formatCount, formatDistance, formatPlace } from '@/utils/format';

it.each([
  [0, '< 0.1 mi'],
  [161, '0.1 mi'],
  [15_900, '9.9 mi'],
  [16_050, '10 mi'],
  [2_000_000, '1,243 mi'],
])('formats %i m as "%s"', (distanceM, expectedText) => {
  expect(formatDistance(distanceM)).toBe(expectedText);
});

it.each([
  [0, '0 stops'],
  [1, '1 stop'],
  [1200, '1,200 stops'],
])('formats a count of %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'stop')).toBe(expectedText);
});

it.each([
  [{ kind: 'town', name: 'Fouke', state: 'AR' }, 'Fouke, AR'],
  [{ kind: 'state', name: 'Arkansas', state: 'AR' }, 'Arkansas'],
])('formats the place %j as "%s"', (place, expectedText) => {
  expect(formatPlace(place)).toBe(expectedText);
});
