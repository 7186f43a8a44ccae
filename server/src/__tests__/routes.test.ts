import { randomUUID } from 'node:crypto';

import { createAudioWithScore } from '@cuebird/dev/server/stand-ins/fileSizeScorer';
import { createTestApiClient } from '@cuebird/dev/server/testing/apiClient';
import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import { createFieldsForm } from '@cuebird/domain/api/endpoint';
import { describe, expect, it } from 'vitest';

import { buildServer } from '../http/buildServer';
import { createPrivateResources } from './accountData';
import { LEARNER_ROUTES, MODERATOR_ROUTES, OWNER_ROUTES, PUBLIC_ROUTES } from './routeTable';

const PROTECTED_ROUTES = [...LEARNER_ROUTES, ...Object.keys(OWNER_ROUTES), ...MODERATOR_ROUTES];

const server = await setUpTestServer();
const [owner, friend, stranger] = [
  await server.createLearner(),
  await server.createLearner(),
  await server.createLearner(),
];
const moderator = await server.createLearner({ role: 'moderator' });
const resourceIds = await createPrivateResources(server, owner, friend);
const endpointsByRoute = new Map(
  server.context.features
    .flatMap((feature) => feature.routes ?? [])
    .map(({ endpoint }) => [`${endpoint.method} ${endpoint.path}`, endpoint]),
);

async function getStatusCode(client, route, { id = randomUUID(), body } = {}) {
  const [method, path] = route.split(' ');
  const response = await client.fetch(path.replace(':id', id), { method, body });
  await response.arrayBuffer();
  return response.status;
}

function createJsonBody(text) {
  return new Blob([text], { type: 'application/json' });
}

function createValidBody(route) {
  const { body } = OWNER_ROUTES[route];
  const multipart = endpointsByRoute.get(route)?.multipart;
  if (!multipart) return body && createJsonBody(JSON.stringify(body));
  const form = createFieldsForm({ id: randomUUID(), workId: resourceIds.work, lineIndex: 0 });
  form.append(multipart.fileField, new Blob([createAudioWithScore(50)]));
  return form;
}

it('lists every route of the production server in the table', async () => {
  const productionServer = await buildServer(server.context);

  const { paths } = (await productionServer.inject('/openapi.json')).json();

  const describedRoutes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      (method) => `${method.toUpperCase()} ${path.replace('{id}', ':id').replace('{*}', '*')}`,
    ),
  );
  const listedRoutes = [...PUBLIC_ROUTES, ...PROTECTED_ROUTES].filter(
    (route) => !route.startsWith('HEAD'),
  );
  expect(describedRoutes.filter((route) => !route.startsWith('HEAD')).sort()).toEqual(
    listedRoutes.sort(),
  );
});

describe.each(PROTECTED_ROUTES)('%s', (route) => {
  it('answers 401 without a token', async () => {
    expect(await getStatusCode(server.guest, route)).toBe(401);
  });

  it('answers 401 to an unknown token', async () => {
    expect(await getStatusCode(createTestApiClient(server.url, 'unknown'), route)).toBe(401);
  });
});

it.each(MODERATOR_ROUTES)('%s answers 403 to a learner who is not a moderator', async (route) => {
  expect(await getStatusCode(owner, route, { id: resourceIds.upload })).toBe(403);
});

it.each(Object.keys(OWNER_ROUTES))("%s answers 404 to another learner's token", async (route) => {
  const request = { id: resourceIds[OWNER_ROUTES[route].resource], body: createValidBody(route) };

  expect(await getStatusCode(stranger, route, request)).toBe(404);
});

describe.each([...endpointsByRoute].filter(([, endpoint]) => endpoint.body || endpoint.multipart))(
  '%s',
  (route) => {
    it.each(['{"truncated', '[]', 'null'])('answers 400 to the body %s', async (text) => {
      expect(await getStatusCode(moderator, route, { body: createJsonBody(text) })).toBe(400);
    });
  },
);
