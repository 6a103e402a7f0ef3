import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/setUp.js';

const { api } = await setUpTestServer();

describe('a bad parameter', () => {
  it.each([
    ['bbox', '/cases'],
    ['bbox', '/cases?bbox='],
    ['bbox', '/cases?bbox=1,2,3'],
    ['bbox', '/cases?bbox=1,2,3,4,5'],
    ['bbox', '/cases?bbox=1,,3,4'],
    ['bbox', '/cases?bbox=-181,0,0,1'],
    ['bbox', '/cases?bbox=0,50,1,40'],
    ['bbox', '/cases?bbox=0,0,1,1&bbox=0,0,1,1'],
    ['limit', '/cases?bbox=0,0,1,1&limit='],
    ['limit', '/cases?bbox=0,0,1,1&limit=301'],
    ['limit', '/cases?bbox=0,0,1,1&limit=1.5'],
    ['categories', '/cases?bbox=0,0,1,1&categories=uap,dragon'],
    ['accessType', '/cases?bbox=0,0,1,1&accessType=never'],
    ['cursor', '/cases/in-view?bbox=0,0,1,1&cursor=abc'],
    ['cursor', '/cases/in-view?bbox=0,0,1,1&cursor=e30'],
    ['lat', '/cases/nearby?lat=&lng=0&radiusMi=10'],
    ['lat', '/cases/nearby?lat=NaN&lng=0&radiusMi=10'],
    ['lat', '/cases/nearby?lat=0x10&lng=0&radiusMi=10'],
    ['lat', '/cases/nearby?lat=38,8&lng=0&radiusMi=10'],
    ['lng', '/cases/nearby?lat=0&lng=Infinity&radiusMi=10'],
    ['radiusMi', '/cases/nearby?lat=0&lng=0&radiusMi=0'],
    ['radiusMi', '/cases/nearby?lat=0&lng=0&radiusMi=101'],
    ['id', '/cases/42'],
    ['q', '/places/search?q=%20'],
    ['q', '/places/search?q=a%00b'],
    ['q', `/places/search?q=${'a'.repeat(101)}`],
  ])('gets a 400 that names %s in GET %s', async (name, url) => {
    const response = await api.get(url);

    expect(response.status).toBe(400);
    expect(response.body).toMatchObject({
      code: 'validation_failed',
      detail: expect.stringMatching(`^${name}\\b`),
    });
  });
});

it.each([
  '/cases/in-view?bbox=-180,-90,180,90',
  '/cases/in-view?bbox=180,0,-180,0',
  '/cases/in-view?bbox=5e-324,5e-324,1,1',
  '/cases/nearby?lat=90&lng=-180&radiusMi=100',
])('accepts the extreme coordinates of GET %s', async (url) => {
  expect((await api.get(url)).status).toBe(200);
});

describe('the error handler', () => {
  it('answers an unknown route with problem JSON', async () => {
    const response = await api.get('/unknown');

    expect(response.type).toBe('application/problem+json');
    expect(response.body).toEqual({
      title: 'Not Found',
      status: 404,
      code: 'route_not_found',
      detail: 'No route matches GET /unknown',
    });
  });

  it('returns 400 for a malformed percent-escape in the path', async () => {
    const response = await api.get('/cases/%E0%A4');

    expect(response.body).toMatchObject({ status: 400, code: 'malformed_request' });
  });

  it('returns 400 for malformed JSON', async () => {
    const response = await api.post('/auth/verify').type('json').send('{"email":');

    expect(response.body).toMatchObject({ status: 400, code: 'malformed_request' });
  });

  it('returns 413 naming the limit for a JSON body over 100 kB', async () => {
    const response = await api.post('/auth/verify').send({ email: 'a'.repeat(100_000) });

    expect(response.body).toMatchObject({
      status: 413,
      detail: 'The body exceeds the limit of 100000 bytes',
    });
  });

  it('returns 415 for an unsupported charset', async () => {
    const response = await api
      .post('/auth/verify')
      .type('application/json; charset=latin1')
      .send('{}');

    expect(response.body).toMatchObject({ status: 415, code: 'unsupported_media_type' });
  });

  it('returns 415 for a body whose Content-Type is not JSON', async () => {
    const response = await api.post('/auth/verify').type('text').send('{}');

    expect(response.body).toMatchObject({ status: 415, code: 'unsupported_media_type' });
  });

  it('names each missing field of an absent body', async () => {
    const response = await api.post('/auth/verify');

    expect(response.body.fieldErrors).toMatchObject([{ field: 'email' }, { field: 'code' }]);
  });
});
