import { idParamsSchema } from '../../common/schemas.js';
import { defineRoute } from '../../http/defineRoute.js';
import { newCaseReportSchema, newCommentReportSchema } from './reports.schemas.js';
import { reportCase, reportComment } from './reports.service.js';

export const reportRoutes = [
  defineRoute({
    operationId: 'reportComment',
    summary: 'Report a comment; reports by three users hide it until it is reviewed',
    method: 'post',
    path: '/comments/:id/report',
    access: 'user',
    params: idParamsSchema,
    body: newCommentReportSchema,
    handler: ({ user, params, body }, dependencies) =>
      reportComment(dependencies, user.id, params.id, body.reason),
  }),
  defineRoute({
    operationId: 'reportCase',
    summary: "Report a case, replacing the caller's open report on it",
    method: 'post',
    path: '/cases/:id/report',
    access: 'user',
    params: idParamsSchema,
    body: newCaseReportSchema,
    handler: ({ user, params, body }, dependencies) =>
      reportCase(dependencies, user.id, params.id, body),
  }),
];
