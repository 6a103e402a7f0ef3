import { formatBytes, formatCount, formatDistance, formatPlace } from '@/utils/format';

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

it.each([
  [24, '1 KB'],
  [999_001, '1 MB'],
  [1_540_000, '1.5 MB'],
  [28_500_000, '29 MB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
  expect(formatBytes(byteCount)).toBe(expectedText);
});
