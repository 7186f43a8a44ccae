import { parseRecipient } from '@cuebird/domain/accounts/recipient';
import type { ServerContext } from '@cuebird/server/context';
import { ApiError } from '@cuebird/server/http/apiError';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { CodeInbox } from './stand-ins/codeInbox';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Read by @fastify/cors. */
    cors?: false;
  }
}

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

export function checkLoopbackClient(request: FastifyRequest): void {
  if (!LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? '')) {
    throw new ApiError(403, 'forbidden', 'This call answers loopback clients only');
  }
}

export function registerCodeRoute(
  server: FastifyInstance,
  context: ServerContext,
  codeInbox: CodeInbox,
): void {
  // Without CORS headers, a web page that the developer visits cannot read the codes.
  server.get<{ Querystring: { recipient?: string } }>(
    '/dev/codes',
    { config: { cors: false } },
    async (request) => {
      checkLoopbackClient(request);
      const recipient = parseRecipient(
        String(request.query.recipient),
        context.config.DEFAULT_PHONE_COUNTRY,
      );
      const verificationCode = recipient && codeInbox.getLatestCode(recipient.address);
      if (!verificationCode) throw new ApiError(404, 'notFound', 'No code was sent to recipient');
      return { verificationCode };
    },
  );
}
