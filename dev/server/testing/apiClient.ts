import {
  buildEndpointUrl,
  createFieldsForm,
  type Endpoint,
  type EndpointArguments,
  type EndpointResponse,
  type UntypedRequest,
} from '@cuebird/domain/api/endpoint';
import { readEndpointResponse } from '@cuebird/domain/api/responses';

export interface TestApiClient {
  /** Rejects with an ApiRefusal, which has statusCode and errorCode, when the server refuses. */
  call<Definition extends Endpoint>(
    endpoint: Definition,
    ...request: EndpointArguments<Definition, Uint8Array | File>
  ): Promise<EndpointResponse<Definition>>;
  /** Sends any request, with the client's token. */
  fetch(path: string, options?: RequestInit): Promise<Response>;
}

function createBody(
  endpoint: Endpoint,
  { body, fields, file }: UntypedRequest<Uint8Array | File>,
): Blob | FormData | undefined {
  if (endpoint.body) return new Blob([JSON.stringify(body)], { type: 'application/json' });
  if (!endpoint.multipart || !file) return undefined;
  const form = createFieldsForm(fields);
  form.append(endpoint.multipart.fileField, file instanceof File ? file : new File([file], 'file'));
  return form;
}

export function createTestApiClient(apiUrl: string, token?: string): TestApiClient {
  function fetchPath(path: string, options: RequestInit = {}): Promise<Response> {
    const headers = new Headers(options.headers);
    if (token) headers.set('authorization', `Bearer ${token}`);
    return fetch(apiUrl + path, { ...options, headers });
  }

  return {
    fetch: fetchPath,
    async call(endpoint, ...[typedRequest]) {
      const request: UntypedRequest<Uint8Array | File> = typedRequest ?? {};
      const response = await fetchPath(buildEndpointUrl(endpoint, request), {
        method: endpoint.method,
        body: createBody(endpoint, request),
      });
      return readEndpointResponse(endpoint, response.status, await response.text());
    },
  };
}
