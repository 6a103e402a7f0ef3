import { offlineManager } from '@rnmapbox/maps';
import { noop } from '@tanstack/react-query';

import { MAP_STYLE_URLS } from '@/constants/map';
import type { TileStore } from '@/models/dependencies';
import type { TileRegion, TransferOptions } from '@/models/download';
import { throwIfAborted } from '@/utils/abort';

const POLL_INTERVAL_MS = 250;
/** Without a connection, Mapbox can wait indefinitely and report no error. */
export const STALL_TIMEOUT_MS = 120_000;

type PackOptions = Parameters<typeof offlineManager.createPack>[0];

function createPackOptions(downloadId: string, regions: TileRegion[]): PackOptions[] {
  return regions.flatMap(({ bbox: [west, south, east, north], maxZoom }, index) =>
    Object.entries(MAP_STYLE_URLS).map(([styleName, styleURL]): PackOptions => ({
      name: `${downloadId}/${index}/${styleName}`,
      styleURL,
      bounds: [
        [east, north],
        [west, south],
      ],
      minZoom: 0,
      maxZoom,
    })),
  );
}

/**
 * Polls, because progress events can miss the end: `offlineManager` drops those that arrive before
 * `createPack` resolves, and a pack whose tiles are already stored may send none.
 */
async function waitForPack(name: string, { signal, onProgress }: TransferOptions): Promise<void> {
  let pack: Awaited<ReturnType<typeof offlineManager.getPack>>;
  let completedBytes = 0;
  for (let idleMs = 0; idleMs < STALL_TIMEOUT_MS; idleMs += POLL_INTERVAL_MS) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    throwIfAborted(signal);
    pack ??= await offlineManager.getPack(name);
    const status = await pack?.status();
    // `status.state` is "complete" also at 0 of 0, before Mapbox has counted the resources.
    if (!status?.requiredResourceCount) continue;
    if (status.completedResourceCount === status.requiredResourceCount) return;

    onProgress(status.completedResourceCount / status.requiredResourceCount);
    if (status.completedResourceSize > completedBytes) idleMs = 0;
    completedBytes = status.completedResourceSize;
  }
  throw new Error(`Offline pack ${name} made no progress for ${STALL_TIMEOUT_MS} ms`);
}

async function downloadPack(options: PackOptions, transfer: TransferOptions): Promise<void> {
  const failure = new AbortController();
  const signal = AbortSignal.any([transfer.signal, failure.signal]);
  try {
    await offlineManager.createPack(options, noop, () => failure.abort());
    await waitForPack(options.name, { ...transfer, signal });
  } finally {
    offlineManager.unsubscribe(options.name);
  }
}

async function downloadTiles(
  downloadId: string,
  regions: TileRegion[],
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  const packs = createPackOptions(downloadId, regions);
  for (const [index, options] of packs.entries()) {
    await downloadPack(options, {
      signal,
      onProgress: (progress) => onProgress((index + progress) / packs.length),
    });
  }
}

async function listPackNames(downloadId: string): Promise<string[]> {
  const packs = await offlineManager.getPacks();
  return packs.map(({ name }) => name).filter((name) => name.startsWith(`${downloadId}/`));
}

async function hasTiles(downloadId: string): Promise<boolean> {
  return (await listPackNames(downloadId)).length > 0;
}

/** Deleting a pack also cancels its download. */
async function deleteTiles(downloadId: string): Promise<void> {
  for (const name of await listPackNames(downloadId)) await offlineManager.deletePack(name);
}

export function createMapboxTileStore(accessToken: string | undefined): TileStore | null {
  return accessToken ? { downloadTiles, hasTiles, deleteTiles } : null;
}
