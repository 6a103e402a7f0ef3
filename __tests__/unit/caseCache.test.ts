import { createMMKV } from 'react-native-mmkv';

import { createCaseCache } from '@/services/storage/caseCache';

const SUMMARY = {
  id: 'a',
  title: 'Mothman',
  category: 'cryptid',
  verification: 'unverified',
  locality: 'Point Pleasant, WV',
  lat: 38,
  lng: -82,
  accessLat: 38,
  accessLng: -82,
};

const createFullCase = (id) => ({ ...SUMMARY, id, story: 'A story.', status: 'approved' });

function viewCases(caseCache, caseCount) {
  for (let index = 0; index < caseCount; index += 1)
    caseCache.recordView(createFullCase(`other-${index}`));
}

it('keeps the last 100 viewed cases', () => {
  const caseCache = createCaseCache(createMMKV());
  caseCache.recordView(createFullCase('a'));

  viewCases(caseCache, 99);

  expect(caseCache.getCase('a')).toEqual(createFullCase('a'));
});

it('removes the least recently viewed case past the limit', () => {
  const caseCache = createCaseCache(createMMKV());
  caseCache.recordView(createFullCase('a'));

  viewCases(caseCache, 100);

  expect(caseCache.getCase('a')).toBeUndefined();
});

it('keeps a case past the limit while another owner references it', () => {
  const caseCache = createCaseCache(createMMKV());
  caseCache.recordView(createFullCase('a'));
  caseCache.setReferences('user/library', ['a']);

  viewCases(caseCache, 100);

  expect(caseCache.getCase('a')).toEqual(createFullCase('a'));
});

it('updates a full case from a summary without losing its story', () => {
  const caseCache = createCaseCache(createMMKV());
  caseCache.putCase(createFullCase('a'));

  caseCache.putCase({ ...SUMMARY, accessLat: 39 });

  expect(caseCache.getCase('a')).toMatchObject({ accessLat: 39, story: 'A story.' });
});

it('lists an unlisted case again when the server sends its summary', () => {
  const caseCache = createCaseCache(createMMKV());
  caseCache.recordView(createFullCase('a'));
  caseCache.markUnlisted('a');

  caseCache.updateCases([SUMMARY]);

  expect(caseCache.getUserCases()).toMatchObject([{ status: 'approved' }]);
});

it("keeps the cached case when a screen's older copy is viewed", () => {
  const caseCache = createCaseCache(createMMKV());
  caseCache.putCase({ ...createFullCase('a'), accessLat: 39 });

  caseCache.recordView(SUMMARY);

  expect(caseCache.getCase('a')).toMatchObject({ accessLat: 39 });
});

it('stores a Nearby row without its distanceM', () => {
  const caseCache = createCaseCache(createMMKV());

  caseCache.recordView({ ...SUMMARY, distanceM: 900 });

  expect(caseCache.getCase('a')).toEqual(SUMMARY);
});

it('keeps a pending case pending when a request without a token cannot find it', () => {
  const caseCache = createCaseCache(createMMKV());
  caseCache.putCase({ ...createFullCase('a'), status: 'pending' });

  caseCache.markUnlisted('a');

  expect(caseCache.getCase('a')).toMatchObject({ status: 'pending' });
});

it('keeps only the cases of other owners after releaseUserReferences', () => {
  const caseCache = createCaseCache(createMMKV());
  ['a', 'b'].forEach((id) => caseCache.recordView(createFullCase(id)));
  caseCache.setReferences('downloads/1', ['b']);

  caseCache.releaseUserReferences();

  expect(['a', 'b'].filter((id) => caseCache.getCase(id))).toEqual(['b']);
});

it.each(['', '{"version":1,"val', 'null', '42', '{}', '{"version":1,"value":{}}'])(
  'reads the damaged record %j as missing',
  (json) => {
    const storage = createMMKV();
    storage.set('cases/a', json);

    expect(createCaseCache(storage).getCase('a')).toBeUndefined();
  },
);
