import { defineRoute } from '../../http/defineRoute.js';
import {
  downloadEstimateSchema,
  downloadRequestSchema,
  downloadSchema,
} from './downloads.schemas.js';
import { estimateDownload, getDownload } from './downloads.service.js';

export const downloadRoutes = [
  defineRoute({
    operationId: 'estimateDownload',
    summary: 'Get the size of an offline area before downloading it',
    method: 'post',
    path: '/downloads/estimate',
    access: 'public',
    body: downloadRequestSchema,
    response: downloadEstimateSchema,
    handler: ({ body }, { db }) => estimateDownload(db, body.boxes),
  }),
  defineRoute({
    operationId: 'getDownload',
    summary: 'Get the cases and place names of an offline area',
    method: 'post',
    path: '/downloads',
    access: 'public',
    body: downloadRequestSchema,
    response: downloadSchema,
    handler: ({ body }, { db }) => getDownload(db, body.boxes),
  }),
];
