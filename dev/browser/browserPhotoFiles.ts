import type { PhotoFiles } from '@/models/dependencies';

const CACHE_NAME = 'draft-photos';

/** Keeps draft photos in Cache Storage, because they would overflow localStorage. */
export function createBrowserPhotoFiles(): PhotoFiles {
  const urisByPath = new Map<string, string>();

  function getFileUri(fileName: string): string {
    return urisByPath.get(`/${fileName}`) ?? '';
  }

  async function restoreFiles(): Promise<void> {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      const blob = await (await cache.match(request))?.blob();
      if (blob) urisByPath.set(new URL(request.url).pathname, URL.createObjectURL(blob));
    }
  }

  if (window.isSecureContext) void restoreFiles();

  return {
    saveFile: async (fileName, sourceUri) => {
      urisByPath.set(`/${fileName}`, sourceUri);
      const cache = await caches.open(CACHE_NAME);
      await cache.put(`/${fileName}`, await fetch(sourceUri));
    },
    getFileUri,
    readFile: async (fileName) => (await fetch(getFileUri(fileName))).blob(),
    deleteTemporaryFile: () => {},
    deleteFile: (fileName) => {
      void caches.open(CACHE_NAME).then((cache) => cache.delete(`/${fileName}`));
    },
  };
}
