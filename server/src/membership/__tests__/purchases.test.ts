import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import { deleteAccountEndpoint, getProfileEndpoint } from '@cuebird/domain/accounts/endpoints';
import { claimPurchaseEndpoint, getMembershipEndpoint } from '@cuebird/domain/membership/endpoints';
import { getMembershipStatus } from '@cuebird/domain/membership/subscription';
import { Command } from 'commander';
import { afterEach, describe, expect, it } from 'vitest';

import { enqueueJob } from '../../jobs/job';
import { addMembershipCommands } from '../adminCommands';
import { enqueueDuePurchasesJob } from '../jobs';

const server = await setUpTestServer();
const { clock, context, fakeStore } = server;

afterEach(() => {
  context.purchaseVerifier = fakeStore;
});

function claimPurchase(learner, purchaseToken) {
  return learner.call(claimPurchaseEndpoint, { body: { purchaseToken } });
}

function buyInStore(learner) {
  fakeStore.completeCheckout(learner.recipient);
  return fakeStore.getPurchase(learner.recipient)?.purchaseId;
}

async function createSubscriber() {
  const learner = await server.createLearner();
  const purchaseToken = buyInStore(learner);
  await claimPurchase(learner, purchaseToken);
  return { ...learner, purchaseToken };
}

async function getStatus(learner) {
  return getMembershipStatus((await learner.call(getMembershipEndpoint)).subscription);
}

async function isMember(learner) {
  return (await learner.call(getProfileEndpoint)).isMember;
}

async function verifyDuePurchases() {
  await enqueueJob(context.database, enqueueDuePurchasesJob, {});
  await server.runJobs();
}

function runGrantCommand(...commandArguments) {
  const program = new Command().exitOverride().configureOutput({ writeErr: () => undefined });
  addMembershipCommands(program, () => context);
  return program.parseAsync(['grant-membership', ...commandArguments], { from: 'user' });
}

describe('claiming a purchase', () => {
  it('makes the learner a member', async () => {
    expect(await isMember(await createSubscriber())).toBe(true);
  });

  it('can be repeated by the same account', async () => {
    const subscriber = await createSubscriber();

    expect((await claimPurchase(subscriber, subscriber.purchaseToken)).isMember).toBe(true);
  });

  it('refuses a token that the store does not know', async () => {
    await expect(claimPurchase(await server.createLearner(), 'unknown')).rejects.toMatchObject({
      errorCode: 'purchaseUnknown',
    });
  });

  it('refuses a purchase that another account has claimed', async () => {
    const { purchaseToken } = await createSubscriber();

    await expect(claimPurchase(await server.createLearner(), purchaseToken)).rejects.toMatchObject({
      errorCode: 'purchaseAlreadyClaimed',
    });
  });

  it('grants only one of two concurrent claims', async () => {
    const learners = [await server.createLearner(), await server.createLearner()];
    const purchaseToken = buyInStore(learners[0]);

    await Promise.allSettled(learners.map((learner) => claimPurchase(learner, purchaseToken)));

    expect((await Promise.all(learners.map(isMember))).toSorted()).toEqual([false, true]);
  });

  it('lets a new account restore the purchase of a deleted one', async () => {
    const subscriber = await createSubscriber();
    await subscriber.call(deleteAccountEndpoint);

    const membership = await claimPurchase(await server.createLearner(), subscriber.purchaseToken);

    expect(membership.isMember).toBe(true);
  });

  it('does not let an expired purchase end a granted membership', async () => {
    const member = await server.createLearner({ isMember: true });
    const purchaseToken = buyInStore(member);
    fakeStore.runCommand(member.recipient, 'expire');

    await claimPurchase(member, purchaseToken);

    expect(await getStatus(member)).toBe('granted');
  });

  it('is refused when the server has no PurchaseVerifier', async () => {
    const learner = await server.createLearner();
    context.purchaseVerifier = null;

    await expect(claimPurchase(learner, buyInStore(learner))).rejects.toMatchObject({
      errorCode: 'purchasesNotOpen',
    });
  });

  it('answers 503, which the app retries, when the store is unreachable', async () => {
    const learner = await server.createLearner();
    context.purchaseVerifier = { verifyPurchase: () => Promise.reject(new Error('Timeout')) };

    await expect(claimPurchase(learner, buyInStore(learner))).rejects.toMatchObject({
      statusCode: 503,
    });
  });
});

describe('a subscription', () => {
  it('continues after a renewal that the app never reported', async () => {
    const subscriber = await createSubscriber();
    fakeStore.runCommand(subscriber.recipient, 'renew');
    clock.advanceTime({ days: 32 });

    await verifyDuePurchases();

    expect(await getStatus(subscriber)).toBe('active');
  });

  it('does not lapse between renewsAt and the next verification', async () => {
    const subscriber = await createSubscriber();

    clock.setTime(fakeStore.getPurchase(subscriber.recipient).renewsAt);
    clock.advanceTime({ minutes: 10 });

    expect(await isMember(subscriber)).toBe(true);
  });

  it('expires without a renewal, even if no job has run', async () => {
    const subscriber = await createSubscriber();

    clock.advanceTime({ days: 32 });

    expect(await getStatus(subscriber)).toBe('expired');
  });

  it.each([
    ['grace', 'grace', true],
    ['cancel', 'cancelled', true],
    ['expire', 'expired', false],
  ])(
    'reflects the store command %s within a day',
    async (command, expectedStatus, expectedIsMember) => {
      const subscriber = await createSubscriber();
      fakeStore.runCommand(subscriber.recipient, command);
      clock.advanceTime({ days: 1 });

      await verifyDuePurchases();

      expect(await getStatus(subscriber)).toBe(expectedStatus);
      expect(await isMember(subscriber)).toBe(expectedIsMember);
    },
  );

  it('expires when the store no longer knows its purchase', async () => {
    const subscriber = await createSubscriber();
    context.purchaseVerifier = { verifyPurchase: async () => null };
    clock.advanceTime({ days: 1 });

    await verifyDuePurchases();

    expect(await getStatus(subscriber)).toBe('expired');
  });

  it('continues while the store is unreachable', async () => {
    const subscriber = await createSubscriber();
    context.purchaseVerifier = { verifyPurchase: () => Promise.reject(new Error('Timeout')) };
    clock.advanceTime({ days: 1 });

    await verifyDuePurchases();

    expect(await getStatus(subscriber)).toBe('active');
  });
});

describe('grant-membership', () => {
  it('makes an account a member for --days', async () => {
    const learner = await server.createLearner();

    await runGrantCommand(learner.recipient.toUpperCase(), '--days', '7');

    const { memberUntil } = await learner.call(getProfileEndpoint);
    expect(Date.parse(memberUntil) - clock.getNow().getTime()).toBe(7 * 86_400_000);
  });

  it('does not shorten a subscription', async () => {
    const subscriber = await createSubscriber();

    await runGrantCommand(subscriber.recipient, '--days', '1');

    expect(await getStatus(subscriber)).toBe('active');
  });

  it.each(['0', '1.5', 'week'])('refuses --days %s', async (days) => {
    await expect(runGrantCommand('mia@example.com', '--days', days)).rejects.toThrow(
      'integer from 1',
    );
  });
});
