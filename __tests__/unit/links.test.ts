import { getDirectionsUrl } from '@/utils/links';

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'])('getDirectionsUrl on %s', (platform) => {
  it('writes a decimal point in a locale with a decimal comma', () => {
    jest.spyOn(Number.prototype, 'toLocaleString').mockImplementation(function () {
      return new Intl.NumberFormat('de-DE').format(this);
    });

    expect(getDirectionsUrl({ lat: 38.5, lng: -82.25 }, 'Mill', platform)).toContain(
      '38.500000,-82.250000',
    );
  });

  it('writes no exponent for a coordinate near zero', () => {
    expect(getDirectionsUrl({ lat: 51.5, lng: 1e-7 }, 'Mill', platform)).toContain(
      '51.500000,0.000000',
    );
  });

  it('escapes every URL delimiter in the label', () => {
    expect(getDirectionsUrl({ lat: 1, lng: 2 }, 'A&B #1 (50%)?', platform)).toContain(
      'A%26B%20%231%20%2850%25%29%3F',
    );
  });
});
