import { claimPurchaseEndpoint, getMembershipEndpoint } from '@cuebird/domain/membership/endpoints';

import type { Feature } from '../feature';
import { defineRoute } from '../http/route';
import { addMembershipCommands } from './adminCommands';
import { enqueueDuePurchasesJob, refreshPurchaseJob } from './jobs';
import { getMembershipSummary } from './membership';
import { claimPurchase } from './purchases';

export const membershipFeature: Feature = {
  routes: [
    defineRoute(getMembershipEndpoint, (context, { learner }) =>
      getMembershipSummary(context, learner.id),
    ),
    defineRoute(claimPurchaseEndpoint, async (context, { learner, body }) => {
      await claimPurchase(context, learner.id, body.purchaseToken);
      return getMembershipSummary(context, learner.id);
    }),
  ],
  jobs: [enqueueDuePurchasesJob, refreshPurchaseJob],
  addAdminCommands: addMembershipCommands,
};
