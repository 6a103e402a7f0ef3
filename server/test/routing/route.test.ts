import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/setUp.js';

const { api } = await setUpTestServer();

// One degree of latitude is 69.09 miles, which the estimate turns into 85.68 miles at 55.25 mph.
const POINTS = [
  { lat: 38, lng: -82 },
  { lat: 39, lng: -82 },
  { lat: 40, lng: -82 },
];

describe('POST /route without roads', () => {
  it('returns estimated legs, their totals and a line through the points', async () => {
    const response = await api.post('/route').send({ points: POINTS });

    expect(response.body).toEqual({
      distanceM: 275_782,
      timeS: 11_166,
      isEstimate: true,
      legs: [
        { distanceM: 137_891, timeS: 5583, isEstimate: true, startIndex: 0, endIndex: 1 },
        { distanceM: 137_891, timeS: 5583, isEstimate: true, startIndex: 1, endIndex: 2 },
      ],
      geometry: {
        type: 'LineString',
        coordinates: [
          [-82, 38],
          [-82, 39],
          [-82, 40],
        ],
      },
    });
  });

  it('returns zero totals for two equal points', async () => {
    const response = await api.post('/route').send({ points: [POINTS[0], POINTS[0]] });

    expect(response.body).toMatchObject({ distanceM: 0, timeS: 0 });
  });

  it.each([
    [1, 400],
    [27, 200],
    [28, 400],
  ])('answers %i points with status %i', async (pointCount, expectedStatus) => {
    const response = await api.post('/route').send({ points: Array(pointCount).fill(POINTS[0]) });

    expect(response.status).toBe(expectedStatus);
  });
});
