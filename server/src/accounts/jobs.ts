import { lte } from 'drizzle-orm';

import type { Job } from '../jobs/job';
import { rateLimitCounters } from '../rate-limits/tables';
import { getSessionCutoff } from './sessions';
import { sessions, verificationCodes } from './tables';

export const deleteExpiredCredentialsJob: Job = {
  name: 'deleteExpiredCredentials',
  schedule: '17 * * * *',
  async run({ database, clock }) {
    const now = clock.getNow();
    await database.delete(verificationCodes).where(lte(verificationCodes.expiresAt, now));
    await database.delete(sessions).where(lte(sessions.lastUsedAt, getSessionCutoff(now)));
    await database.delete(rateLimitCounters).where(lte(rateLimitCounters.expiresAt, now));
  },
};
