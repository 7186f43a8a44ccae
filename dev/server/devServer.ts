import type { Environment } from '@cuebird/server/config';
import type { ServerContext } from '@cuebird/server/context';
import { closeContext, createContext, type ContextOverrides } from '@cuebird/server/createContext';
import { buildServer } from '@cuebird/server/http/buildServer';
import { startListening } from '@cuebird/server/http/listen';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import { createDevConfig } from './devConfig';
import { registerCodeRoute } from './devRoutes';
import { startCodeInbox, type CodeInbox, type CodeListener } from './stand-ins/codeInbox';
import { createFakeStore, type FakeStore } from './stand-ins/fakeStore';
import { registerStoreRoutes } from './storeRoutes';

export interface DevServerOptions {
  environment?: Environment;
  overrides?: ContextOverrides;
  onCode?: CodeListener;
  /** Runs before the server accepts connections. */
  prepareData?(context: ServerContext): Promise<void>;
}

export interface DevServer {
  url: string;
  context: ServerContext;
  httpServer: FastifyInstance;
  codeInbox: CodeInbox;
  fakeStore: FakeStore;
  close(): Promise<void>;
}

/** Starts the production API with stand-ins for mail, SMS and the store. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const codeInbox = await startCodeInbox(options.onCode);
  const config = createDevConfig({ SMTP_URL: codeInbox.smtpUrl, ...options.environment });
  const fakeStore = createFakeStore({ getNow: () => context.clock.getNow() });
  const context: ServerContext = await createContext(config, {
    smsSender: codeInbox.smsSender,
    purchaseVerifier: fakeStore,
    ...options.overrides,
  });
  await options.prepareData?.(context);

  const httpServer = await buildServer(context);
  // Only the browser preview needs CORS.
  await httpServer.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: '*',
    maxAge: 600,
  });
  registerCodeRoute(httpServer, context, codeInbox);
  registerStoreRoutes(httpServer, context, fakeStore);
  const port = await startListening(httpServer, config);

  return {
    url: `http://127.0.0.1:${port}`,
    context,
    httpServer,
    codeInbox,
    fakeStore,
    async close() {
      httpServer.server.closeAllConnections();
      await httpServer.close();
      await Promise.all([closeContext(context), codeInbox.close()]);
    },
  };
}
