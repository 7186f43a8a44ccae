import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

import { ApiError } from './apiError';

/** The SQLSTATEs for a NUL character in text and in jsonb. */
const UNSTORABLE_TEXT_SQLSTATES = ['22021', '22P05'];

function isUnstorableTextError(error: Error): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError && UNSTORABLE_TEXT_SQLSTATES.includes(cause.code ?? '');
}

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError(413, 'payloadTooLarge', error.message);
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'invalidRequest', error.message);
  }
  if (isUnstorableTextError(error)) {
    return new ApiError(400, 'invalidRequest', 'Text must not contain a NUL character');
  }
  return new ApiError(500, 'internalError', 'The server failed to handle the request');
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { statusCode, errorCode, message } = convertToApiError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  return reply.code(statusCode).type('application/json').send({ errorCode, message });
}
