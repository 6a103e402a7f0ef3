import { offlineManager } from '@rnmapbox/maps';
import { NativeModules } from 'react-native';

import type { TileStore } from '@/models/dependencies';
import { createMapboxTileStore, STALL_TIMEOUT_MS } from '@/services/downloads/mapboxTileStore';

const nativeModule = NativeModules.RNMBXOfflineModule;
const tileStore = createMapboxTileStore('pk.test') as TileStore;

/** Native code reports "complete" whenever the two counts are equal. */
function setPackStatus(completedResourceCount: number, requiredResourceCount: number) {
  jest.spyOn(nativeModule, 'getPackStatus').mockResolvedValue({
    state: completedResourceCount === requiredResourceCount ? 'complete' : 'active',
    completedResourceSize: completedResourceCount * 1000,
    completedResourceCount,
    requiredResourceCount,
  });
}

/** Resolves with "complete" or with the error message. */
async function downloadTiles(downloadId: string, signal = new AbortController().signal) {
  const outcome = tileStore
    .downloadTiles(downloadId, [{ bbox: [-83, 38, -82, 39], maxZoom: 10 }], {
      signal,
      onProgress: jest.fn(),
    })
    .then(
      () => 'complete',
      (error) => error.message,
    );
  await jest.advanceTimersByTimeAsync(2 * STALL_TIMEOUT_MS);
  return outcome;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => Promise.all(['first', 'second'].map(tileStore.deleteTiles)));

it('creates a pack for the light and the dark style', async () => {
  const createPack = jest.spyOn(nativeModule, 'createPack');
  setPackStatus(4, 4);

  expect(await downloadTiles('first')).toBe('complete');

  expect(createPack.mock.calls.flat()).toMatchObject([
    { styleURL: 'mapbox://styles/mapbox/light-v11', minZoom: 0, maxZoom: 10 },
    { styleURL: 'mapbox://styles/mapbox/dark-v11', minZoom: 0, maxZoom: 10 },
  ]);
});

it.each([
  [0, 0],
  [1, 4],
])('fails when a pack stays at %i of %i resources', async (completedCount, requiredCount) => {
  setPackStatus(completedCount, requiredCount);

  expect(await downloadTiles('first')).toBe(
    'Offline pack first/0/light made no progress for 120000 ms',
  );
});

it('stops when its signal is aborted', async () => {
  setPackStatus(1, 4);
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 1000);

  expect(await downloadTiles('first', controller.signal)).toMatch('aborted');
});

it('stops when Mapbox reports an error', async () => {
  setPackStatus(1, 4);
  jest
    .spyOn(offlineManager, 'subscribe')
    .mockImplementationOnce(async (_name, _onProgress, onError) => {
      setTimeout(onError as () => void, 1000);
    });

  expect(await downloadTiles('first')).toMatch('aborted');
});

it('deletes only the packs of the given download', async () => {
  setPackStatus(4, 4);
  await downloadTiles('first');
  await downloadTiles('second');
  const deletePack = jest.spyOn(nativeModule, 'deletePack');

  await tileStore.deleteTiles('first');

  expect(deletePack.mock.calls.flat()).toEqual(['first/0/light', 'first/0/dark']);
});

it('has tiles only for a download with packs', async () => {
  setPackStatus(4, 4);
  await downloadTiles('first');

  expect(await Promise.all(['first', 'second'].map(tileStore.hasTiles))).toEqual([true, false]);
});

it('is null without an access token', () => {
  expect(createMapboxTileStore('')).toBeNull();
});
