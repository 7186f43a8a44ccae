import type { Endpoint, EndpointResponse, ValidatedRequest } from '@cuebird/domain/api/endpoint';

import type { Learner } from '../accounts/learners';
import type { ServerContext } from '../context';
import type { UploadedFile } from './multipart';

export type RouteRequest<Definition extends Endpoint> = ValidatedRequest<Definition, UploadedFile> &
  (Definition['access'] extends 'public'
    ? { clientAddress: string }
    : { learner: Learner; sessionToken: string });

export interface Route {
  endpoint: Endpoint;
  handleRequest(context: ServerContext, request: unknown): Promise<unknown>;
}

/** Binds a handler to an endpoint. Access and input are checked before the handler runs. */
export function defineRoute<Definition extends Endpoint>(
  endpoint: Definition,
  handleRequest: (
    context: ServerContext,
    request: RouteRequest<Definition>,
  ) => Promise<EndpointResponse<Definition>>,
): Route {
  return { endpoint, handleRequest };
}
