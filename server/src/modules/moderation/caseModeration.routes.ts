import type { z } from 'zod';
import { idParamsSchema } from '../../common/schemas.js';
import { defineRoute, type Route, type RouteContract } from '../../http/defineRoute.js';
import { caseSchema } from '../cases/cases.schemas.js';
import {
  createAccessCheck,
  createApproval,
  createEdit,
  createRejection,
  createReportClosure,
  createRepublication,
  createUnpublication,
  type CaseDecision,
} from './caseDecisions.js';
import { decideCase, getCaseReview } from './caseModeration.service.js';
import {
  approvalSchema,
  caseEditSchema,
  caseReviewSchema,
  rejectionSchema,
  reportClosureSchema,
} from './moderation.schemas.js';

type DecisionRoute<Body> = Pick<RouteContract, 'operationId' | 'summary' | 'method' | 'path'> & {
  body?: z.ZodType<Body>;
  createDecision: (body: Body) => CaseDecision;
};

function defineDecisionRoute<Body>({ createDecision, ...contract }: DecisionRoute<Body>): Route {
  return defineRoute({
    ...contract,
    access: 'moderator',
    params: idParamsSchema,
    response: caseSchema,
    handler: ({ user, params, body }, { db }) =>
      decideCase(db, user.id, params.id, createDecision(body)),
  });
}

export const caseModerationRoutes = [
  defineRoute({
    operationId: 'getCaseReview',
    summary: 'Get a case with its open reports and possible duplicates',
    method: 'get',
    path: '/moderation/cases/:id',
    access: 'moderator',
    params: idParamsSchema,
    response: caseReviewSchema,
    handler: ({ params }, { db }) => getCaseReview(db, params.id),
  }),
  defineDecisionRoute({
    operationId: 'editCase',
    summary: 'Edit any case, keeping its status',
    method: 'put',
    path: '/moderation/cases/:id',
    body: caseEditSchema,
    createDecision: createEdit,
  }),
  defineDecisionRoute({
    operationId: 'approveCase',
    summary: 'Publish a pending case',
    method: 'post',
    path: '/moderation/cases/:id/approve',
    body: approvalSchema,
    createDecision: createApproval,
  }),
  defineDecisionRoute({
    operationId: 'rejectCase',
    summary: 'Return a pending case to its author, with a reason',
    method: 'post',
    path: '/moderation/cases/:id/reject',
    body: rejectionSchema,
    createDecision: createRejection,
  }),
  defineDecisionRoute({
    operationId: 'markAccessChecked',
    summary: 'Record that the access details were checked now',
    method: 'post',
    path: '/moderation/cases/:id/check-access',
    createDecision: createAccessCheck,
  }),
  defineDecisionRoute({
    operationId: 'unpublishCase',
    summary: 'Take an approved case down and close its reports',
    method: 'post',
    path: '/moderation/cases/:id/unpublish',
    createDecision: createUnpublication,
  }),
  defineDecisionRoute({
    operationId: 'republishCase',
    summary: 'Put an unpublished case back on the map',
    method: 'post',
    path: '/moderation/cases/:id/republish',
    createDecision: createRepublication,
  }),
  defineDecisionRoute({
    operationId: 'closeCaseReports',
    summary: 'Close reports and leave the case published',
    method: 'post',
    path: '/moderation/cases/:id/close-reports',
    body: reportClosureSchema,
    createDecision: createReportClosure,
  }),
];
