import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { subscriptionSchema } from './subscription';

const MAX_PURCHASE_TOKEN_LENGTH = 20_000;

const membershipSummarySchema = z.object({
  isMember: z.boolean(),
  /** False when the server has no PurchaseVerifier. */
  arePurchasesOpen: z.boolean(),
  subscription: subscriptionSchema.nullable(),
});
export type MembershipSummary = z.infer<typeof membershipSummarySchema>;

export const getMembershipEndpoint = defineEndpoint({
  method: 'GET',
  path: '/membership',
  summary: "Get the learner's subscription",
  access: 'learner',
  response: membershipSummarySchema,
});

export const claimPurchaseEndpoint = defineEndpoint({
  method: 'POST',
  path: '/membership/purchases',
  summary: 'Verify a purchase with the store and bind it to this account',
  access: 'learner',
  body: z.object({ purchaseToken: z.string().min(1).max(MAX_PURCHASE_TOKEN_LENGTH) }),
  response: membershipSummarySchema,
});
