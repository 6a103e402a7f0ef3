import {
  formatBytes,
  formatCount,
  formatDistance,
  formatDuration,
  formatPlace,
} from '@/utils/format';

it.each([
  [0, '<\u00A00.1\u00A0mi'],
  [161, '0.1\u00A0mi'],
  [15_900, '9.9\u00A0mi'],
  [16_050, '10\u00A0mi'],
  [2_000_000, '1,243\u00A0mi'],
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
  [24, '1\u00A0KB'],
  [999_001, '1\u00A0MB'],
  [1_540_000, '1.5\u00A0MB'],
  [28_500_000, '29\u00A0MB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
  expect(formatBytes(byteCount)).toBe(expectedText);
});

it('formats a duration without a breaking space', () => {
  expect(formatDuration(7_080)).toBe('1\u00A0h\u00A058\u00A0min');
});
