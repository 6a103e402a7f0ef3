import { type FetchQueryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { FormPhoto } from '@/models/caseForm';
import type { AppRuntime } from '@/runtime/appRuntime';
import { uploadPhoto } from '@/services/api/submissions';

import { useRuntime } from '../common/useRuntime';

/** The server deletes an upload that no case uses after a day. */
const UPLOAD_LIFETIME_MS = 12 * 60 * 60 * 1000;

// As a query, each file uploads once however often Send and Retry are pressed.
function getUploadOptions(
  { api, photoFiles }: AppRuntime,
  fileName: string,
): FetchQueryOptions<string> {
  return {
    queryKey: [QUERY_KEYS.photoUploads, fileName],
    queryFn: async () => uploadPhoto(api, await photoFiles.readFile(fileName)),
    staleTime: UPLOAD_LIFETIME_MS,
  };
}

/** Observes the upload of a file without starting it. */
export function usePhotoUpload(fileName: string): UseQueryResult<string> {
  return useQuery({ ...getUploadOptions(useRuntime(), fileName), enabled: false });
}

/** Uploads the photos that the server lacks, and resolves with the ids of all, in order. */
export function uploadFormPhotos(runtime: AppRuntime, photos: FormPhoto[]): Promise<string[]> {
  return Promise.all(
    photos.map((photo) =>
      'url' in photo
        ? photo.url.slice(photo.url.lastIndexOf('/') + 1)
        : runtime.queryClient.fetchQuery(getUploadOptions(runtime, photo.fileName)),
    ),
  );
}
