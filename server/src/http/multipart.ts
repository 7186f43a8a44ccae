import type { MultipartBody } from '@cuebird/domain/api/endpoint';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { ApiError } from './apiError';

const MAX_FIELD_COUNT = 20;
const MAX_FIELD_BYTES = 10_000;

export interface UploadedFile {
  /** As the client sent it; never use it in a path. */
  fileName: string;
  bytes: Buffer;
}

/** Reads the fields and the one file of a multipart body, in whichever order they arrive. */
export async function readMultipartBody(
  request: FastifyRequest,
  definition: MultipartBody,
): Promise<{ fields: unknown; file: UploadedFile }> {
  if (!request.isMultipart()) {
    throw new ApiError(400, 'invalidRequest', 'Content-Type must be multipart/form-data');
  }
  const limits = {
    files: 1,
    fileSize: definition.maxFileBytes,
    fields: MAX_FIELD_COUNT,
    fieldSize: MAX_FIELD_BYTES,
  };
  const values = new Map<string, unknown>();
  let file: UploadedFile | undefined;
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        values.set(part.fieldname, part.value);
        continue;
      }
      const bytes = await part.toBuffer();
      if (part.fieldname === definition.fileField) file = { fileName: part.filename ?? '', bytes };
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError(
        413,
        'payloadTooLarge',
        `${definition.fileField} exceeds ${definition.maxFileBytes} bytes`,
      );
    }
    throw new ApiError(400, 'invalidRequest', `Malformed multipart body: ${String(error)}`);
  }
  if (!file)
    throw new ApiError(400, 'invalidRequest', `File part ${definition.fileField} is missing`);
  const fields = definition.fields.safeParse(Object.fromEntries(values));
  if (!fields.success) throw new ApiError(400, 'invalidRequest', z.prettifyError(fields.error));
  return { fields: fields.data, file };
}
