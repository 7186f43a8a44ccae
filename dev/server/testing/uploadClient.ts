import { randomUUID } from 'node:crypto';
import { request, type ClientRequest } from 'node:http';

import type { EndpointRequest } from '@cuebird/domain/api/endpoint';
import { createUploadEndpoint } from '@cuebird/domain/uploads/endpoints';
import type { Upload } from '@cuebird/domain/uploads/upload';
import { noop } from 'es-toolkit';

import type { TestApiClient } from './apiClient';

type UploadOverrides = Partial<EndpointRequest<typeof createUploadEndpoint>['body']>;

const TUS_HEADERS = { 'tus-resumable': '1.0.0' };

export const SAMPLE_LINES = [
  { startMs: 200, endMs: 1600, text: 'Is the ferry late?', speaker: 'Mia', translation: '' },
  { startMs: 2000, endMs: 3500, text: 'It left at noon.', speaker: 'Ben', translation: '' },
];

function createPatchHeaders(offset: number): Record<string, string> {
  return {
    ...TUS_HEADERS,
    'upload-offset': String(offset),
    'content-type': 'application/offset+octet-stream',
  };
}

export function openUpload(
  client: TestApiClient,
  overrides: UploadOverrides = {},
): Promise<Upload> {
  return client.call(createUploadEndpoint, {
    body: {
      id: randomUUID(),
      type: 'video',
      title: 'The late ferry',
      lang: 'en-US',
      lines: SAMPLE_LINES,
      fileSizesBytes: [1000],
      hasRights: true,
      ...overrides,
    },
  });
}

export async function getConfirmedOffset(client: TestApiClient, upload: Upload): Promise<number> {
  const response = await client.fetch(upload.contentUrl, { method: 'HEAD', headers: TUS_HEADERS });
  if (!response.ok) throw new Error(`HEAD ${upload.contentUrl} answered ${response.status}`);
  return Number(response.headers.get('upload-offset'));
}

export function sendChunk(
  client: TestApiClient,
  upload: Upload,
  offset: number,
  chunk: Uint8Array,
): Promise<Response> {
  const headers = createPatchHeaders(offset);
  return client.fetch(upload.contentUrl, { method: 'PATCH', headers, body: new Uint8Array(chunk) });
}

/** Sends chunk in a request that announces more bytes, and leaves the connection open. */
export function sendUnfinishedChunk(
  { apiUrl, token }: { apiUrl: string; token: string },
  upload: Upload,
  offset: number,
  chunk: Uint8Array,
): Promise<ClientRequest> {
  const headers = {
    ...createPatchHeaders(offset),
    authorization: `Bearer ${token}`,
    'content-length': chunk.length + 1,
  };
  const openRequest = request(apiUrl + upload.contentUrl, { method: 'PATCH', headers });
  // The caller or the server is expected to cut the connection.
  openRequest.on('error', noop);
  return new Promise((resolve) => openRequest.write(chunk, () => resolve(openRequest)));
}

/** Opens an upload and sends its files, followed by the background track if there is one. */
export async function sendUpload(
  client: TestApiClient,
  files: Buffer[],
  { background, ...overrides }: UploadOverrides & { background?: Buffer } = {},
): Promise<Upload> {
  const upload = await openUpload(client, {
    fileSizesBytes: files.map((file) => file.length),
    backgroundSizeBytes: background?.length,
    ...overrides,
  });
  const content = Buffer.concat(background ? [...files, background] : files);
  const response = await sendChunk(client, upload, 0, content);
  if (!response.ok) throw new Error(`PATCH ${upload.contentUrl} answered ${response.status}`);
  return upload;
}
