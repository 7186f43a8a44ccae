import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import type { Config } from '../config';
import { OperatorError } from '../operatorError';

const IDLE_CHECK_INTERVAL_MS = 100;

/** Starts accepting connections and returns the port. */
export async function startListening(
  server: FastifyInstance,
  { HOST, PORT }: Config,
): Promise<number> {
  await server.listen({ host: HOST, port: PORT }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new OperatorError(`PORT ${PORT} is already in use.`)
      : error;
  });
  return (server.server.address() as AddressInfo).port;
}

/** Stops accepting connections, and resolves when the requests in progress are answered. */
export async function stopListening(server: FastifyInstance): Promise<void> {
  // close() alone waits out the keep-alive timeout of each connection that is busy when it is called.
  const interval = setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await server.close();
  clearInterval(interval);
}
