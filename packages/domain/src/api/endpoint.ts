import { z } from 'zod';

export interface MultipartBody {
  fields: z.ZodType;
  fileField: string;
  maxFileBytes: number;
}

/** One API call. The server validates requests with it and the app validates responses with it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: 'public' | 'learner' | 'moderator';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  multipart?: MultipartBody;
  /** Absent when the call answers 204. */
  response?: z.ZodType;
}

export function defineEndpoint<const Definition extends Endpoint>(
  definition: Definition,
): Definition {
  return definition;
}

export type EndpointResponse<Definition extends Endpoint> = Definition extends {
  response: infer Schema extends z.ZodType;
}
  ? z.output<Schema>
  : void;

type RequestPart = 'params' | 'query' | 'body';

/** What a caller sends. FilePart is the platform's representation of an uploaded file. */
export type EndpointRequest<Definition extends Endpoint, FilePart = Blob> = {
  [Part in RequestPart & keyof Definition]: z.input<Definition[Part]>;
} & (Definition extends { multipart: MultipartBody }
  ? { fields: z.input<Definition['multipart']['fields']>; file: FilePart }
  : unknown);

/** What a route handler receives after validation. */
export type ValidatedRequest<Definition extends Endpoint, FilePart> = {
  [Part in RequestPart & keyof Definition]: z.output<Definition[Part]>;
} & (Definition extends { multipart: MultipartBody }
  ? { fields: z.output<Definition['multipart']['fields']>; file: FilePart }
  : unknown);

type UrlValues = Record<string, string | number | boolean | null | undefined>;

/** Returns the path with its params and query string filled in. */
export function buildEndpointUrl(
  endpoint: Endpoint,
  request: { params?: unknown; query?: unknown },
): string {
  const params = (request.params ?? {}) as UrlValues;
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const queryString = Object.entries((request.query ?? {}) as UrlValues)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return queryString ? `${path}?${queryString}` : path;
}

export const uuidParamsSchema = z.object({ id: z.uuid() });
export const slugSchema = z.string().regex(/^[\w-]{1,100}$/);
export const slugParamsSchema = z.object({ id: slugSchema });
