import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import mime from 'mime';
import parseRange from 'range-parser';
import { z } from 'zod';

import type { ServerContext } from '../context';
import { ApiError, createNotFoundError } from '../http/apiError';
import { isMediaUrlValid } from './mediaUrls';

const UNSATISFIABLE_RANGE = -1;

const schema = {
  summary: 'Download a file, or a byte range of it, through a signed URL',
  params: z.object({ '*': z.string() }),
  querystring: z.object({
    expires: z.coerce.number().default(0),
    signature: z.string().default(''),
  }),
};

export function registerMediaRoute(server: FastifyInstance, context: ServerContext): void {
  server.withTypeProvider<ZodTypeProvider>().get('/media/*', { schema }, async (request, reply) => {
    const key = request.params['*'];
    if (!isMediaUrlValid(context, key, request.query.expires, request.query.signature)) {
      throw new ApiError(403, 'mediaUrlExpired', 'signature is invalid or has expired');
    }
    const size = await context.mediaStore.getSize(key);
    if (size === null) throw createNotFoundError('file', key);

    const ranges = parseRange(size, request.headers.range ?? '');
    if (ranges === UNSATISFIABLE_RANGE) {
      reply.header('content-range', `bytes */${size}`);
      throw new ApiError(416, 'invalidRequest', `Range lies outside the file's ${size} bytes`);
    }
    const range = Array.isArray(ranges) ? ranges[0] : undefined;
    const content = await context.mediaStore.openReadStream(key, range);
    if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
    return reply
      .type(mime.getType(key) ?? 'application/octet-stream')
      .header('accept-ranges', 'bytes')
      .header('cache-control', 'private, max-age=86400, immutable')
      .header('content-length', range ? range.end - range.start + 1 : size)
      .send(content);
  });
}
