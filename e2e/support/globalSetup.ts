import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { prepareTemplateDatabase } from '@cuebird/dev/server/testing/templateDatabase';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const WEB_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

async function serveWebBuild() {
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
  });
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: WEB_BUILD_DIRECTORY });
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  process.env.PREVIEW_URL = await server.listen({ host: '127.0.0.1', port: 0 });
  return server;
}

/** Builds and serves the dev entry for the web, unless PREVIEW_URL names a running preview. */
export default async function setUpPreview() {
  const [, webServer] = await Promise.all([
    prepareTemplateDatabase(),
    process.env.PREVIEW_URL ? undefined : serveWebBuild(),
  ]);
  return () => webServer?.close();
}
