import type { Endpoint, MultipartBody } from '@cuebird/domain/api/endpoint';
import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

function describeMultipartBody({ fields, fileField }: MultipartBody): FastifySchema {
  const { properties, required = [] } = z.toJSONSchema(fields, {
    io: 'input',
    target: 'openapi-3.0',
  });
  return {
    consumes: ['multipart/form-data'],
    body: {
      type: 'object',
      properties: { ...properties, [fileField]: { type: 'string', format: 'binary' } },
      required: [...required, fileField],
    },
  };
}

/** Serves /openapi.json. Call it before the routes are registered. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      info: { title: 'Cuebird API', version: '1.1.0' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const { schema, url } = jsonSchemaTransform(input);
      const multipart = input.route.config?.endpoint?.multipart;
      return {
        url,
        schema: multipart ? { ...schema, ...describeMultipartBody(multipart) } : schema,
      };
    },
  });
  server.get('/openapi.json', () => server.swagger());
}
