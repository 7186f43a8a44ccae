import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import type { Config } from '../config';
import { OperatorError } from '../operatorError';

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
