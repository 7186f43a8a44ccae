import {
  buildEndpointUrl,
  createFieldsForm,
  type Endpoint,
  type EndpointArguments,
  type EndpointResponse,
  type UntypedRequest,
} from '@cuebird/domain/api/endpoint';
import { ApiRefusal, readEndpointResponse } from '@cuebird/domain/api/responses';

import type { AppServices } from '@/services/appServices';

// expo/fetch sets no timeout of its own.
const REQUEST_TIMEOUT_MS = 15_000;
const MULTIPART_TIMEOUT_MS = 45_000;

/** The request got no answer: the device is offline, or the server is down or too slow. */
export class ConnectionError extends Error {}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiRefusal && error.errorCode === 'notFound';
}

export interface ApiClient {
  /** Rejects with ConnectionError or ApiRefusal. */
  call<Definition extends Endpoint>(
    endpoint: Definition,
    ...request: EndpointArguments<Definition, Blob>
  ): Promise<EndpointResponse<Definition>>;
  /** Makes a relative URL from the server absolute. */
  resolveUrl(relativeUrl: string): string;
  /** For a transfer that does not go through call. */
  authorizationHeaders: Record<string, string>;
}

export interface Credentials {
  token: string;
  onExpired(): void;
}

function createBody(
  endpoint: Endpoint,
  { body, fields, file }: UntypedRequest<Blob>,
): string | FormData | undefined {
  if (endpoint.body) return JSON.stringify(body);
  if (!endpoint.multipart || !file) return undefined;
  const form = createFieldsForm(fields);
  form.append(endpoint.multipart.fileField, file);
  return form;
}

export function createApiClient(services: AppServices, credentials?: Credentials): ApiClient {
  const authorizationHeaders: Record<string, string> = credentials
    ? { Authorization: `Bearer ${credentials.token}` }
    : {};

  async function sendRequest(
    endpoint: Endpoint,
    request: UntypedRequest<Blob>,
  ): Promise<{ status: number; text: string }> {
    const body = createBody(endpoint, request);
    const abortController = new AbortController();
    const timer = setTimeout(
      () => abortController.abort(),
      endpoint.multipart ? MULTIPART_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    );
    try {
      const response = await services.fetch(services.apiUrl + buildEndpointUrl(endpoint, request), {
        method: endpoint.method,
        headers: {
          ...authorizationHeaders,
          ...(endpoint.body && { 'Content-Type': 'application/json' }),
        },
        body,
        signal: abortController.signal,
      });
      return { status: response.status, text: await response.text() };
    } catch (error) {
      throw new ConnectionError(`${endpoint.method} ${endpoint.path} got no response`, {
        cause: error,
      });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    authorizationHeaders,
    resolveUrl: (relativeUrl) => services.apiUrl + relativeUrl,
    async call(endpoint, ...[request]) {
      const { status, text } = await sendRequest(endpoint, request ?? {});
      if (status === 401) credentials?.onExpired();
      return readEndpointResponse(endpoint, status, text);
    },
  };
}
