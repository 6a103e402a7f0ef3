import { union, without } from 'es-toolkit/array';
import type { StoreApi } from 'zustand';

import type { TileStore } from '@/models/dependencies';
import type { Download, DownloadContent, DownloadsState } from '@/models/download';

import type { DownloadStorage } from './downloadStorage';

/** Makes a download's cases, index and tiles appear and disappear together. */
export interface DownloadRepository {
  /** Call before the first write of a new download. */
  beginDownload: (downloadId: string) => void;
  /** Adds the download, or replaces the one with its id. */
  commitDownload: (download: Download, content: DownloadContent) => void;
  /** Clears `hasTiles` if the tiles are gone. A phone's backup has the cases but not the tiles. */
  verifyTiles: (download: Download) => Promise<void>;
  /** Removes a committed or an unfinished download. */
  removeDownload: (downloadId: string) => Promise<void>;
}

export function createDownloadRepository(
  store: StoreApi<DownloadsState>,
  downloadStorage: DownloadStorage,
  tileStore: TileStore | null,
): DownloadRepository {
  function markUncommitted(downloadId: string): void {
    store.setState(({ downloads, uncommittedIds }) => ({
      downloads: downloads.filter(({ id }) => id !== downloadId),
      uncommittedIds: union(uncommittedIds, [downloadId]),
    }));
  }

  function commitDownload(download: Download, content: DownloadContent): void {
    downloadStorage.writeContent(download.id, content);
    store.setState(({ downloads, uncommittedIds }) => ({
      downloads: downloads.some(({ id }) => id === download.id)
        ? downloads.map((current) => (current.id === download.id ? download : current))
        : [download, ...downloads],
      uncommittedIds: without(uncommittedIds, download.id),
    }));
  }

  async function verifyTiles({ id, hasTiles }: Download): Promise<void> {
    if (!hasTiles || (await tileStore?.hasTiles(id))) return;
    store.setState(({ downloads }) => ({
      downloads: downloads.map((item) => (item.id === id ? { ...item, hasTiles: false } : item)),
    }));
  }

  async function removeDownload(downloadId: string): Promise<void> {
    markUncommitted(downloadId);
    downloadStorage.removeContent(downloadId);
    await tileStore?.deleteTiles(downloadId);
    store.setState((state) => ({ uncommittedIds: without(state.uncommittedIds, downloadId) }));
  }

  return { beginDownload: markUncommitted, commitDownload, verifyTiles, removeDownload };
}
