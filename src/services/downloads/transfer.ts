import { differenceBy } from 'es-toolkit/array';

import type { AppDependencies } from '@/models/dependencies';
import type { Download, DownloadContent, DownloadPlan, TransferOptions } from '@/models/download';
import { throwIfAborted } from '@/utils/abort';
import { containsPoint } from '@/utils/boundingBox';
import { isListedCase } from '@/utils/case';
import { getAreaName } from '@/utils/download';

import { getCase } from '../api/cases';
import type { ApiClient } from '../api/client';
import { getDownloadContent } from '../api/downloads';
import { hasStatus } from '../api/errors';
import type { CaseCache } from '../storage/caseCache';
import type { DownloadRepository } from './downloadRepository';
import { prefetchThumbnails } from './thumbnails';

const CONTENT_END_PROGRESS = 0.1;
const THUMBNAILS_END_PROGRESS = 0.25;

export interface TransferContext extends Pick<
  AppDependencies,
  'apiUrl' | 'prefetchImages' | 'tileStore'
> {
  api: ApiClient;
  caseCache: CaseCache;
  repository: DownloadRepository;
}

/** What a transfer does about map tiles: fetch them, keep the stored ones, or go without. */
type TileMode = 'download' | 'keep' | 'skip';

function scaleProgress(transfer: TransferOptions, start: number, end: number): TransferOptions {
  return {
    signal: transfer.signal,
    onProgress: (progress) => transfer.onProgress(start + progress * (end - start)),
  };
}

/** Resolves with whether the tiles are stored. The cases are useful without them. */
async function tryDownloadTiles(
  { tileStore }: TransferContext,
  { id, tilePlan }: DownloadPlan,
  transfer: TransferOptions,
): Promise<boolean> {
  if (!tileStore || !tilePlan) return false;
  try {
    await tileStore.downloadTiles(id, tilePlan.regions, transfer);
    throwIfAborted(transfer.signal);
    return true;
  } catch {
    await tileStore.deleteTiles(id);
    return false;
  }
}

/** A case of the user's that is missing from its area was unpublished or moved. Finds out which. */
async function updateMissingUserCases(
  { api, caseCache }: TransferContext,
  { boxes }: DownloadPlan,
  { cases }: DownloadContent,
  signal: AbortSignal,
): Promise<void> {
  const missingCases = differenceBy(caseCache.getUserCases(), cases, ({ id }) => id)
    .filter(isListedCase)
    .filter((userCase) => boxes.some((bbox) => containsPoint(bbox, userCase)));
  for (const { id } of missingCases) {
    try {
      caseCache.updateCases([await getCase(api, id, signal)]);
    } catch (error) {
      if (!hasStatus(error, 404)) throw error;
      caseCache.markUnlisted(id);
    }
  }
}

/** Fetches everything in `plan`, and only then replaces the stored copy, if there is one. */
export async function transferDownload(
  context: TransferContext,
  plan: DownloadPlan,
  tileMode: TileMode,
  transfer: TransferOptions,
): Promise<Download> {
  const content = await getDownloadContent(context.api, plan.boxes, transfer.signal);
  await updateMissingUserCases(context, plan, content, transfer.signal);
  transfer.onProgress(CONTENT_END_PROGRESS);

  const thumbnailTransfer = scaleProgress(transfer, CONTENT_END_PROGRESS, THUMBNAILS_END_PROGRESS);
  await prefetchThumbnails(context, content.cases, thumbnailTransfer);

  const tileTransfer = scaleProgress(transfer, THUMBNAILS_END_PROGRESS, 1);
  const hasTiles =
    tileMode === 'download'
      ? await tryDownloadTiles(context, plan, tileTransfer)
      : tileMode === 'keep';
  throwIfAborted(transfer.signal);

  const download: Download = {
    ...plan,
    name: plan.tripId === undefined ? getAreaName(plan.boxes, content.places) : plan.name,
    coverScene: content.cases[0]?.coverScene,
    hasTiles,
    updatedAt: new Date().toISOString(),
  };
  context.repository.commitDownload(download, content);
  return download;
}
