import { screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import type { DownloadPlan } from '@/models/download';
import type { BoundingBox } from '@/models/geo';
import type { AppRuntime } from '@/runtime/appRuntime';
import { estimateDownload } from '@/services/api/downloads';
import { createOfflineCatalog } from '@/services/downloads/offlineCatalog';
import { planTiles } from '@/services/downloads/tilePlan';

import { findMap } from './testMap';
import { pressButton } from './userActions';

/** About 70 miles each way from `TEST_POINT`. */
export const TEST_BOX: BoundingBox = [-83.5, 37.8, -80.8, 39.9];

export async function createTestPlan({ api }: AppRuntime, overrides: Partial<DownloadPlan> = {}) {
  const boxes = overrides.boxes ?? [TEST_BOX];
  const estimate = await estimateDownload(api, boxes, new AbortController().signal);
  const tilePlan = planTiles({ boxes }, []);
  return { id: randomUUID(), name: 'Map area', boxes, estimate, tilePlan, ...overrides };
}

/** Completes a download of `TEST_BOX` by default, and returns its id. */
export async function createTestDownload(runtime: AppRuntime, overrides?: Partial<DownloadPlan>) {
  const plan = await createTestPlan(runtime, overrides);
  await runtime.downloadManager.startDownload(plan);
  return plan.id;
}

export function getCatalog({ stores, downloadStorage, caseCache }: AppRuntime) {
  return createOfflineCatalog(stores.downloads.getState().downloads, downloadStorage, caseCache);
}

export async function openDownloadSheet() {
  await findMap();
  await pressButton('Download this area');
}

/** Downloads the Map screen's view as a user does. */
export async function downloadMapView() {
  await openDownloadSheet();
  await pressButton('Start download');
  await screen.findByText(/is ready to use offline/);
}
