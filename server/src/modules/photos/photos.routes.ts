import { idParamsSchema } from '../../common/schemas.js';
import { defineRoute, type Route, type RouteContract } from '../../http/defineRoute.js';
import { photoSchema, type PhotoVariant } from './photos.schemas.js';
import { readVisiblePhoto, storePhoto } from './photos.service.js';
import { PHOTO_FIELD, readUploadedPhoto } from './photoUpload.js';

// Bounds how long a shared cache serves the photo of a case that was taken down.
const PUBLIC_CACHE_CONTROL = 'public, max-age=3600';

function definePhotoFileRoute(
  variant: PhotoVariant,
  contract: Pick<RouteContract, 'operationId' | 'summary' | 'path'>,
): Route {
  return defineRoute({
    ...contract,
    method: 'get',
    access: 'public',
    params: idParamsSchema,
    fileType: 'image/jpeg',
    handler: async ({ params, user, response }, dependencies) => {
      const { content, isPublic } = await readVisiblePhoto(dependencies, params.id, variant, user);
      if (isPublic) response.set('Cache-Control', PUBLIC_CACHE_CONTROL);
      // A stored photo never changes, so its id identifies its content.
      response.set('ETag', `"${params.id}"`);
      response.set('Cross-Origin-Resource-Policy', 'cross-origin').type('jpeg').send(content);
    },
  });
}

export const photoRoutes = [
  defineRoute({
    operationId: 'uploadPhoto',
    summary: 'Upload a photo, to attach to a case within a day',
    method: 'post',
    path: '/photos',
    access: 'user',
    uploadField: PHOTO_FIELD,
    response: photoSchema,
    status: 201,
    handler: async ({ user, request, response }, dependencies) =>
      storePhoto(dependencies, user.id, await readUploadedPhoto(request, response)),
  }),
  definePhotoFileRoute('full', {
    operationId: 'getPhoto',
    summary: 'Get a photo',
    path: '/photos/:id',
  }),
  definePhotoFileRoute('thumbnail', {
    operationId: 'getPhotoThumbnail',
    summary: 'Get the thumbnail of a photo',
    path: '/photos/:id/thumbnail',
  }),
];
