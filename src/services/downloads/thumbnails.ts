import { chunk } from 'es-toolkit/array';

import type { CaseSummary } from '@/models/case';
import type { AppDependencies } from '@/models/dependencies';
import type { TransferOptions } from '@/models/download';
import { applyTimeout } from '@/utils/timeout';

// `prefetchImages` has no progress, cancellation or timeout, so it gets a few URLs at a time.
const BATCH_SIZE = 8;
const BATCH_TIMEOUT_MS = 20_000;

/** Never rejects: a case shows its cover art in place of a missing thumbnail. */
export async function prefetchThumbnails(
  { apiUrl, prefetchImages }: Pick<AppDependencies, 'apiUrl' | 'prefetchImages'>,
  cases: CaseSummary[],
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  const urls = cases.flatMap(({ thumbnailUrl }) => (thumbnailUrl ? apiUrl + thumbnailUrl : []));
  const batches = chunk(urls, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    if (signal.aborted) return;
    try {
      await applyTimeout(prefetchImages(batch), BATCH_TIMEOUT_MS);
    } catch {
      // The remaining batches would time out too.
      return;
    }
    onProgress((index + 1) / batches.length);
  }
}
