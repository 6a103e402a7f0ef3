import { createMMKV } from 'react-native-mmkv';

import { createCaseCache, VIEWED_CASE_LIMIT } from '@/services/storage/caseCache';

const createFullCase = (id) => ({ id, title: `Case ${id}`, story: 'A story.', status: 'approved' });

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

  viewCases(caseCache, VIEWED_CASE_LIMIT);

  expect(caseCache.getCase('a')).toEqual(createFullCase('a'));
});

it('updates a full case from a summary without losing its story', () => {
  const caseCache = createCaseCache(createMMKV());
  caseCache.putCase({ ...createFullCase('a'), accessLat: 38 });

  caseCache.putCase({ id: 'a', accessLat: 39 });

  expect(caseCache.getCase('a')).toMatchObject({ accessLat: 39, story: 'A story.' });
});

it('keeps only the cases of other owners after releaseUserReferences', () => {
  const caseCache = createCaseCache(createMMKV());
  ['a', 'b'].forEach((id) => caseCache.recordView(createFullCase(id)));
  caseCache.setReferences('downloads/1', ['b']);

  caseCache.releaseUserReferences();

  expect(['a', 'b'].filter((id) => caseCache.getCase(id))).toEqual(['b']);
});

it.each(['', '{"version":1,"val', 'null', '42', '{}'])(
  'reads the damaged record %j as missing',
  (json) => {
    const storage = createMMKV();
    storage.set('cases/a', json);

    expect(createCaseCache(storage).getCase('a')).toBeUndefined();
  },
);
