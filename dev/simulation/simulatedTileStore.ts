import type { TileStore } from '@/models/dependencies';
import { throwIfAborted } from '@/utils/abort';

import type { ConditionsStore } from './deviceConditions';

const STEP_COUNT = 10;

interface SimulatedTileStore extends TileStore {
  /** The downloads that have complete or partial tiles. */
  downloadIds: Set<string>;
}

/** Stores no tiles. It pauses while the simulated network hangs, and fails while it is offline. */
export function createSimulatedTileStore(
  conditions: ConditionsStore,
  stepDurationMs: number,
): SimulatedTileStore {
  const downloadIds = new Set<string>();
  return {
    downloadIds,
    downloadTiles: async (downloadId, _regions, { signal, onProgress }) => {
      downloadIds.add(downloadId);
      let completedStepCount = 0;
      while (completedStepCount < STEP_COUNT) {
        await new Promise((resolve) => setTimeout(resolve, stepDurationMs));
        throwIfAborted(signal);
        const { network } = conditions.getState();
        if (network === 'offline') throw new Error('The simulated network is offline');
        if (network === 'online') completedStepCount += 1;
        onProgress(completedStepCount / STEP_COUNT);
      }
    },
    hasTiles: async () => true,
    deleteTiles: async (downloadId) => void downloadIds.delete(downloadId),
  };
}
