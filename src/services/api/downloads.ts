import type { DownloadContent, DownloadEstimate } from '@/models/download';
import type { BoundingBox } from '@/models/geo';

import type { ApiClient } from './client';

/** The largest area is a few megabytes of JSON. */
const DOWNLOAD_TIMEOUT_MS = 90_000;

export function estimateDownload(
  api: ApiClient,
  boxes: BoundingBox[],
  signal: AbortSignal,
): Promise<DownloadEstimate> {
  return api.send((client) => client.POST('/downloads/estimate', { body: { boxes } }), { signal });
}

export function getDownloadContent(
  api: ApiClient,
  boxes: BoundingBox[],
  signal: AbortSignal,
): Promise<DownloadContent> {
  return api.send((client) => client.POST('/downloads', { body: { boxes } }), {
    signal,
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
  });
}
