import type { Endpoint } from '@cuebird/domain/api/endpoint';
import { errorResponseSchema } from '@cuebird/domain/api/errors';
import { isUndefined, omitBy } from 'es-toolkit';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';

import { authenticate, type Authentication } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { ApiError } from './apiError';
import { readMultipartBody } from './multipart';
import type { Route } from './route';

function createRouteSchema(endpoint: Endpoint): FastifySchema {
  const successResponse = endpoint.response ? { 200: endpoint.response } : { 204: z.undefined() };
  return omitBy(
    {
      summary: endpoint.summary,
      security: endpoint.access === 'public' ? [] : [{ sessionToken: [] }],
      params: endpoint.params,
      querystring: endpoint.query,
      body: endpoint.body,
      response: { ...successResponse, default: errorResponseSchema },
    },
    isUndefined,
  );
}

export function registerRoute(
  server: FastifyInstance,
  context: ServerContext,
  { endpoint, handleRequest }: Route,
): void {
  const authentications = new WeakMap<FastifyRequest, Authentication>();

  server.route({
    method: endpoint.method,
    url: endpoint.path,
    schema: createRouteSchema(endpoint),
    config: { endpoint },
    // Access is checked before the body is read or validated.
    async onRequest(request) {
      if (endpoint.access === 'public') return;
      const authentication = await authenticate(context, request.headers.authorization);
      if (endpoint.access === 'moderator' && authentication.learner.role !== 'moderator') {
        throw new ApiError(403, 'forbidden', 'This call requires the moderator role');
      }
      authentications.set(request, authentication);
    },
    async handler(request, reply) {
      const response = await handleRequest(context, {
        params: request.params,
        query: request.query,
        body: request.body,
        clientAddress: request.ip,
        ...authentications.get(request),
        ...(endpoint.multipart && (await readMultipartBody(request, endpoint.multipart))),
      });
      return endpoint.response ? reply.send(response) : reply.code(204).send();
    },
  });
}
