import { attempt } from 'es-toolkit';

import type { Endpoint, EndpointResponse } from './endpoint';
import { errorResponseSchema } from './errors';

/** The server answered with an error status. */
export class ApiRefusal extends Error {
  constructor(
    readonly statusCode: number,
    /** An ErrorCode, or a code that a newer server has added. */
    readonly errorCode: string,
    message: string,
  ) {
    super(message);
  }
}

/** Returns the validated response of endpoint, or throws an ApiRefusal. */
export function readEndpointResponse<Definition extends Endpoint>(
  endpoint: Definition,
  statusCode: number,
  bodyText: string,
): EndpointResponse<Definition> {
  const [, body] = attempt((): unknown => JSON.parse(bodyText));
  const expectedStatusCode = endpoint.response ? 200 : 204;
  if (statusCode === expectedStatusCode)
    return endpoint.response?.parse(body) as EndpointResponse<Definition>;

  const errorResponse = errorResponseSchema.safeParse(body);
  if (errorResponse.success) {
    throw new ApiRefusal(statusCode, errorResponse.data.errorCode, errorResponse.data.message);
  }
  // A proxy or a captive portal answered in place of the API.
  throw new ApiRefusal(
    503,
    'serviceUnavailable',
    `${endpoint.path} answered ${statusCode} without an errorCode`,
  );
}
