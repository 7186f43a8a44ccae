import type { ErrorCode } from '@cuebird/domain/api/errors';

export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly errorCode: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Also answers for a resource of another learner, so that its existence is not revealed. */
export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError(404, 'notFound', `No ${resourceName} with id ${id}`);
}
