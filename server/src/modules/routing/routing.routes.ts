import { getClientSubnet } from '../../common/subnet.js';
import { defineRoute } from '../../http/defineRoute.js';
import { drivingRouteSchema, routeRequestSchema } from './routing.schemas.js';
import { calculateRoute, getRateLimitedEngine } from './routing.service.js';

export const routingRoutes = [
  defineRoute({
    operationId: 'calculateRoute',
    summary: 'Get the line, legs and totals of a drive through the given points',
    method: 'post',
    path: '/route',
    access: 'public',
    body: routeRequestSchema,
    response: drivingRouteSchema,
    handler: ({ body, user, request }, dependencies) => {
      const engine = getRateLimitedEngine(dependencies, user?.id ?? getClientSubnet(request.ip));
      return calculateRoute(engine, body.points);
    },
  }),
];
