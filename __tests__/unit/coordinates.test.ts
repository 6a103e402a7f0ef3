import { parseCoordinates } from '@/utils/coordinates';

it.each([
  '38.8445, -82.1371',
  '38.8445,-82.1371',
  ' 38.8445   −82.1371\n',
  '(38.8445, -82.1371)',
  '38.8445° N, 82.1371° W',
  `38°50'40.2"N 82°08'13.56"W`,
])('parseCoordinates reads %j', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 38.8445, lng: -82.1371 });
});

it.each([
  '',
  '38.8445',
  '38,8445, -82,1371',
  '-122.33, 47.6',
  '82.1° W, 38.8° N',
  'Point Pleasant',
])('parseCoordinates refuses %j', (text) => {
  expect(parseCoordinates(text)).toBeUndefined();
});
