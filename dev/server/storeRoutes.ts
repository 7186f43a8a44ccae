import { MONTHLY_PRODUCT_ID } from '@cuebird/domain/membership/subscription';
import { parseRecipient } from '@cuebird/domain/accounts/recipient';
import { authenticate } from '@cuebird/server/accounts/sessions';
import type { ServerContext } from '@cuebird/server/context';
import { ApiError } from '@cuebird/server/http/apiError';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { checkLoopbackClient } from './devRoutes';
import { STORE_COMMANDS, type FakeStore } from './stand-ins/fakeStore';

/** Serves fakeStore to the app's fake Billing, and takes a developer's commands for it. */
export function registerStoreRoutes(
  server: FastifyInstance,
  context: ServerContext,
  fakeStore: FakeStore,
): void {
  async function getRecipient(request: FastifyRequest): Promise<string> {
    return (await authenticate(context, request.headers.authorization)).learner.recipient;
  }

  function getEntitlement(recipient: string): object | null {
    const purchase = fakeStore.getPurchase(recipient);
    return purchase && { ...purchase, purchaseToken: purchase.purchaseId };
  }

  server.get('/dev/store/products', async () => [
    { productId: MONTHLY_PRODUCT_ID, displayPrice: '$4.99' },
  ]);

  server.get('/dev/store/entitlement', async (request) => ({
    entitlement: getEntitlement(await getRecipient(request)),
  }));

  server.post('/dev/store/checkout', async (request) => {
    const recipient = await getRecipient(request);
    const status = fakeStore.completeCheckout(recipient);
    return { status, entitlement: getEntitlement(recipient) };
  });

  server.post<{ Params: { command: string }; Querystring: { recipient?: string } }>(
    '/dev/store/:command',
    { config: { cors: false } },
    async (request) => {
      checkLoopbackClient(request);
      const command = STORE_COMMANDS.find((name) => name === request.params.command);
      const recipient = parseRecipient(
        String(request.query.recipient),
        context.config.DEFAULT_PHONE_COUNTRY,
      );
      if (!command || !recipient) {
        const usage = `Expected /dev/store/<${STORE_COMMANDS.join('|')}>?recipient=<address>`;
        throw new ApiError(400, 'invalidRequest', usage);
      }
      fakeStore.runCommand(recipient.address, command);
      return { entitlement: getEntitlement(recipient.address) };
    },
  );
}
