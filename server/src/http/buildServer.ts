import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { sql } from 'drizzle-orm';
import { once } from 'es-toolkit';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServerContext } from '../context';
import { ApiError } from './apiError';
import { sendError } from './errorHandler';
import { registerOpenApi } from './openApi';
import { registerRoute } from './registerRoute';

const MAX_JSON_BODY_BYTES = 4_000_000;

/** Parsing drops every property that schema does not name, such as a row's private columns. */
function createResponseSerializer(schema: z.ZodType): (response: unknown) => string {
  const getCompiledSchema = once(() => z.compile(schema));
  return (response) => JSON.stringify(getCompiledSchema().parse(response));
}

export async function buildServer(context: ServerContext): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const server = Fastify({
    loggerInstance,
    // Fastify's own request log holds the client address and the query string.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.config.TRUSTED_PROXIES ?? false,
    bodyLimit: MAX_JSON_BODY_BYTES,
    frameworkErrors: sendError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler<z.ZodType>(({ schema }) => createResponseSerializer(schema));
  server.setErrorHandler(sendError);
  server.setNotFoundHandler((request) => {
    throw new ApiError(404, 'notFound', `No route for this ${request.method} request`);
  });
  server.addHook('onResponse', async (request, { statusCode, elapsedTime }) => {
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.info(
      { route, statusCode, durationMs: Math.round(elapsedTime) },
      'Request completed',
    );
  });

  await server.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  await server.register(multipart);
  await registerOpenApi(server);

  // Entry points import the catalogue before they listen, so an answer implies that it is loaded.
  server.get('/health', async () => {
    await context.database.execute(sql`select 1`).catch(() => {
      throw new ApiError(503, 'serviceUnavailable', 'The database does not answer');
    });
    return { status: 'ok' };
  });

  for (const feature of context.features) {
    for (const route of feature.routes ?? []) registerRoute(server, context, route);
    feature.registerStreamingRoutes?.(server, context);
  }
  return server;
}
