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

/** The request argument of a call, which is optional when the endpoint takes no input. */
export type EndpointArguments<
  Definition extends Endpoint,
  FilePart,
> = keyof EndpointRequest<Definition> extends never
  ? [request?: undefined]
  : [request: EndpointRequest<Definition, FilePart>];

/** An EndpointRequest as a transport sees it. */
export interface UntypedRequest<FilePart = unknown> {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  fields?: unknown;
  file?: FilePart;
}

/** What a route handler receives after validation. */
export type ValidatedRequest<Definition extends Endpoint, FilePart> = {
  [Part in RequestPart & keyof Definition]: z.output<Definition[Part]>;
} & (Definition extends { multipart: MultipartBody }
  ? { fields: z.output<Definition['multipart']['fields']>; file: FilePart }
  : unknown);

function listDefinedValues(values: unknown): [name: string, value: string][] {
  return Object.entries(values ?? {})
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => [name, String(value)]);
}

/** Returns the path with its params and query string filled in. */
export function buildEndpointUrl(endpoint: Endpoint, request: UntypedRequest): string {
  const params = Object.fromEntries(listDefinedValues(request.params));
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name]),
  );
  const queryString = listDefinedValues(request.query)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return queryString ? `${path}?${queryString}` : path;
}

/** Returns the text parts of a multipart body; the caller appends the file. */
export function createFieldsForm(fields: unknown): FormData {
  const form = new FormData();
  for (const [name, value] of listDefinedValues(fields)) form.append(name, value);
  return form;
}

export const uuidParamsSchema = z.object({ id: z.uuid() });
export const slugSchema = z.string().regex(/^[\w-]{1,100}$/);
export const slugParamsSchema = z.object({ id: slugSchema });
