import { eq } from 'drizzle-orm';

import type { Feature } from '../feature';
import { mixWorkJob, removeVoicesFromPartnerMixes } from '../mix/jobs';
import { workRoutes } from './routes';
import { works } from './tables';
import { scoreTakeJob } from './takeScoring';

export const worksFeature: Feature = {
  routes: workRoutes,
  jobs: [scoreTakeJob, mixWorkJob],
  beforeAccountDeleted: (_context, transaction, userId) =>
    removeVoicesFromPartnerMixes(transaction, eq(works.userId, userId)),
};
