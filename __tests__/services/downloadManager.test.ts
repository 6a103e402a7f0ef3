import { waitFor } from '@testing-library/react-native';

import type { AppRuntime } from '@/runtime/appRuntime';
import { getCase } from '@/services/api/cases';
import { EMPTY_FILTER } from '@/stores/filterStore';

import { createTestDownload, createTestPlan, getCatalog, TEST_BOX } from '../support/downloads';
import { createTestDevice, type TestDevice } from '../support/testDevice';
import { createTestRuntime } from '../support/testRuntime';
import { server, setUpServer } from '../support/testServer';

setUpServer();

let device: TestDevice;
let runtime: AppRuntime;
let caseId: string;

beforeEach(async () => {
  device = createTestDevice();
  runtime = createTestRuntime(device);
  caseId = (await server.createCase({ title: 'Mothman Statue' })).id;
});

const getDownloads = () => runtime.stores.downloads.getState().downloads;
const unpublishCases = () => server.runSql(`UPDATE cases SET status = 'unpublished'`);

function getOfflineTitles() {
  const cases = getCatalog(runtime).listCasesInView({ bbox: TEST_BOX, filter: EMPTY_FILTER });
  return cases.map(({ title }) => title);
}

function expectNothingStored() {
  expect(device.dependencies.storage.getAllKeys()).toEqual(['downloads']);
  expect(runtime.stores.downloads.getState()).toEqual({ downloads: [], uncommittedIds: [] });
  expect([...device.dependencies.tileStore.downloadIds]).toEqual([]);
}

/** Makes the next tile download store some tiles and then run `finishDownload`. */
function interceptTileDownload(finishDownload: () => Promise<void>) {
  const { tileStore } = device.dependencies;
  jest.spyOn(tileStore, 'downloadTiles').mockImplementationOnce((downloadId) => {
    tileStore.downloadIds.add(downloadId);
    return finishDownload();
  });
}

const failTileDownload = () => interceptTileDownload(() => Promise.reject(new Error('Disk full')));

async function viewCase() {
  runtime.caseCache.recordView(await getCase(runtime.api, caseId, new AbortController().signal));
}

describe('startDownload', () => {
  it('names a map view after the largest town near its center', async () => {
    await server.createPlace({ name: 'Henderson', population: 200 });
    await server.createPlace({ name: 'Point Pleasant', population: 4000 });
    await server.createPlace({ name: 'Parkersburg', lat: 39.8, lng: -81, population: 30_000 });

    await createTestDownload(runtime);

    expect(getDownloads()).toMatchObject([{ name: 'Around Point Pleasant, WV', hasTiles: true }]);
  });

  it('prefetches the thumbnail of each case with a photo', async () => {
    const photoId = '11111111-1111-4111-8111-111111111111';
    await server.createCase({ photoIds: [photoId] });

    await createTestDownload(runtime);

    expect(device.dependencies.prefetchImages.mock.calls).toEqual([
      [[`${server.apiUrl}/photos/${photoId}/thumbnail`]],
    ]);
  });

  it('stores nothing when the request fails', async () => {
    const plan = await createTestPlan(runtime);
    device.failRequests('POST /downloads', 'lost_response');

    await expect(runtime.downloadManager.startDownload(plan)).rejects.toThrow('No API response');

    expectNothingStored();
  });

  it('stores nothing when it is canceled', async () => {
    const plan = await createTestPlan(runtime);
    interceptTileDownload(async () => runtime.downloadManager.cancelDownload(plan.id));

    await runtime.downloadManager.startDownload(plan);

    expectNothingStored();
  });

  it('stores nothing when a write fails after the cases', async () => {
    const { storage } = device.dependencies;
    const setValue = storage.set;
    storage.set = (key, value) => {
      if (key.startsWith('download-indexes/')) throw new Error('Disk full');
      setValue(key, value);
    };

    await expect(createTestDownload(runtime)).rejects.toThrow('Disk full');

    expectNothingStored();
  });

  it('is cleaned up by the next launch when the app ends during it', async () => {
    const plan = await createTestPlan(runtime);
    await new Promise<void>((onTilesStarted) => {
      interceptTileDownload(() => new Promise(() => onTilesStarted()));
      void runtime.downloadManager.startDownload(plan);
    });

    runtime = createTestRuntime(device);
    await runtime.downloadManager.removeInterruptedDownloads();

    expectNothingStored();
  });

  it('keeps the cases and no partial tiles when the tiles fail', async () => {
    failTileDownload();

    await createTestDownload(runtime);

    expect(getOfflineTitles()).toEqual(['Mothman Statue']);
    expect([...device.dependencies.tileStore.downloadIds]).toEqual([]);
  });

  it('unlists a viewed case that was unpublished before the download', async () => {
    await viewCase();
    await unpublishCases();

    await createTestDownload(runtime);

    expect(getOfflineTitles()).toEqual([]);
  });

  it('replaces an earlier download of the same trip only', async () => {
    await createTestDownload(runtime, { tripId: 'trip-1', name: 'Old route' });
    await createTestDownload(runtime, { tripId: 'trip-2', name: 'Other trip' });

    await createTestDownload(runtime, { tripId: 'trip-1', name: 'New route' });

    expect(getDownloads().map(({ name }) => name)).toEqual(['New route', 'Other trip']);
  });
});

describe('refreshDownload', () => {
  it('keeps the old copy when the request fails', async () => {
    const downloadId = await createTestDownload(runtime);
    device.failRequests('POST /downloads', 'captive_portal');

    await expect(runtime.downloadManager.refreshDownload(downloadId)).rejects.toThrow(
      'No API response',
    );

    expect(getOfflineTitles()).toEqual(['Mothman Statue']);
    expect([...device.dependencies.tileStore.downloadIds]).toEqual([downloadId]);
  });

  it('removes an unpublished case', async () => {
    const downloadId = await createTestDownload(runtime);
    await unpublishCases();

    await runtime.downloadManager.refreshDownload(downloadId);

    expect(getOfflineTitles()).toEqual([]);
    expect(runtime.caseCache.getCase(caseId)).toBeUndefined();
  });

  it("marks the user's copy of an unpublished case", async () => {
    const downloadId = await createTestDownload(runtime);
    await viewCase();
    await unpublishCases();

    await runtime.downloadManager.refreshDownload(downloadId);

    expect(runtime.caseCache.getCase(caseId)).toMatchObject({ status: 'unpublished' });
  });

  it("keeps the user's copy listed when the case only moved out of the area", async () => {
    const downloadId = await createTestDownload(runtime);
    await viewCase();
    await server.runSql('UPDATE cases SET lat = 45, access_lat = 45');

    await runtime.downloadManager.refreshDownload(downloadId);

    expect(runtime.caseCache.getCase(caseId)).toMatchObject({ status: 'approved', lat: 45 });
  });

  it('retries missing tiles', async () => {
    failTileDownload();
    const downloadId = await createTestDownload(runtime);

    await runtime.downloadManager.refreshDownload(downloadId);

    expect(getDownloads()).toMatchObject([{ hasTiles: true }]);
  });

  it('does not restore a download that is deleted during it', async () => {
    const downloadId = await createTestDownload(runtime);
    const refresh = runtime.downloadManager.refreshDownload(downloadId);

    await Promise.all([refresh, runtime.downloadManager.deleteDownload(downloadId)]);

    expectNothingStored();
  });
});

describe('refreshOutdatedDownloads', () => {
  it('requests only the estimate of an unchanged download', async () => {
    await createTestDownload(runtime);
    device.requests.length = 0;

    await runtime.downloadManager.refreshOutdatedDownloads();

    expect(device.requests).toEqual(['POST /downloads/estimate']);
  });

  it.each([
    ['is old', '2020-01-01T00:00:00.000Z'],
    ['a wrong clock dated in the future', '2099-01-01T00:00:00.000Z'],
  ])('refreshes a download with an unchanged estimate that %s', async (_description, updatedAt) => {
    await createTestDownload(runtime);
    runtime.stores.downloads.setState({ downloads: [{ ...getDownloads()[0], updatedAt }] });
    await server.runSql(`UPDATE cases SET title = 'Mothman Museum'`);

    await runtime.downloadManager.refreshOutdatedDownloads();

    expect(getOfflineTitles()).toEqual(['Mothman Museum']);
  });

  it('removes an unpublished case from every overlapping download', async () => {
    await createTestDownload(runtime);
    await createTestDownload(runtime);
    await unpublishCases();

    await runtime.downloadManager.refreshOutdatedDownloads();

    expect(getOfflineTitles()).toEqual([]);
  });

  it('clears hasTiles, also offline, when a restored backup lacks the tiles', async () => {
    await createTestDownload(runtime);
    device.dependencies.tileStore.hasTiles = async () => false;
    device.setConditions({ network: 'offline' });

    await Promise.allSettled([runtime.downloadManager.refreshOutdatedDownloads()]);

    expect(getDownloads()).toMatchObject([{ hasTiles: false }]);
  });

  it('downloads no tiles', async () => {
    failTileDownload();
    await createTestDownload(runtime);
    await unpublishCases();

    await runtime.downloadManager.refreshOutdatedDownloads();

    expect(getDownloads()).toMatchObject([{ hasTiles: false, estimate: { caseCount: 0 } }]);
  });
});

describe('stored downloads', () => {
  it('keep a shared case when one of two is deleted', async () => {
    await createTestDownload(runtime);
    const downloadId = await createTestDownload(runtime);

    await runtime.downloadManager.deleteDownload(downloadId);

    expect(runtime.caseCache.getCase(caseId)).toMatchObject({ title: 'Mothman Statue' });
  });

  it('of an area survive sign-out', async () => {
    await createTestDownload(runtime);

    await runtime.sessionManager.endSession();

    runtime = createTestRuntime(device);
    expect(getOfflineTitles()).toEqual(['Mothman Statue']);
    expect(runtime.caseCache.getCase(caseId)).toHaveProperty('story');
  });

  it('of a trip are deleted on sign-out', async () => {
    await createTestDownload(runtime, { tripId: 'trip-1', name: 'Monsters' });

    await runtime.sessionManager.endSession();

    await waitFor(expectNothingStored);
  });

  it('of a trip are canceled by a sign-out during the transfer', async () => {
    interceptTileDownload(runtime.sessionManager.endSession);

    await createTestDownload(runtime, { tripId: 'trip-1', name: 'Monsters' });

    expectNothingStored();
  });

  it('answer the first query after a launch without reading any full case', async () => {
    await createTestDownload(runtime);
    const getString = jest.spyOn(device.dependencies.storage, 'getString');

    runtime = createTestRuntime(device);

    expect(getOfflineTitles()).toEqual(['Mothman Statue']);
    expect(getString).not.toHaveBeenCalledWith(`cases/${caseId}`);
  });

  it('list their cases when an index is damaged', async () => {
    const downloadId = await createTestDownload(runtime);
    device.dependencies.storage.set(`download-indexes/${downloadId}`, '{"vers');

    runtime = createTestRuntime(device);

    expect(getOfflineTitles()).toEqual(['Mothman Statue']);
  });
});
