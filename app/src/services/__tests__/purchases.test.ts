import { createRefusal, openTestAccount } from '@/__tests__/support/testAccount';

import { createPurchaseService } from '../purchases';

const ENTITLEMENT = {
  state: 'active',
  renewsAt: '2027-02-01T00:00:00.000Z',
  purchaseToken: 'token',
};
const MEMBERSHIP = { isMember: true, arePurchasesOpen: true, subscription: null };

let device;

async function openPurchaseService(respond) {
  device = await openTestAccount(respond);
  return device.account.getService(createPurchaseService);
}

beforeEach(() => void jest.useFakeTimers());

afterEach(() => device.account.close());

it('restores an active entitlement', async () => {
  const service = await openPurchaseService(() => MEMBERSHIP);

  expect(await service.restorePurchase({ restore: async () => ENTITLEMENT })).toBe('restored');
});

it('restores nothing when the server finds the entitlement expired', async () => {
  const service = await openPurchaseService(() => ({ ...MEMBERSHIP, isMember: false }));

  expect(await service.restorePurchase({ restore: async () => ENTITLEMENT })).toBe(
    'nothingToRestore',
  );
});

it("rejects a restore of another account's purchase", async () => {
  const service = await openPurchaseService(() => createRefusal(409, 'purchaseAlreadyClaimed'));

  await expect(service.restorePurchase({ restore: async () => ENTITLEMENT })).rejects.toMatchObject(
    { errorCode: 'purchaseAlreadyClaimed' },
  );
});

it('claims nothing after a cancelled purchase', async () => {
  const service = await openPurchaseService(() => MEMBERSHIP);

  await service.purchaseProduct({ purchase: async () => ({ status: 'cancelled' }) }, 'monthly');

  expect(device.requests).toEqual([]);
});

it('claims a paid purchase again 30 s after the server failed', async () => {
  const service = await openPurchaseService(() => createRefusal(503, 'serviceUnavailable'));
  const billing = { purchase: async () => ({ status: 'purchased', entitlement: ENTITLEMENT }) };
  await service.purchaseProduct(billing, 'monthly');

  await jest.advanceTimersByTimeAsync(30_000);

  expect(device.requests).toHaveLength(2);
});
