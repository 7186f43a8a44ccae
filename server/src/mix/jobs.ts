import { and, eq, inArray, isNotNull, or, type SQL } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { enqueueJob, type Job } from '../jobs/job';
import { enqueueMediaDeletion } from '../media/jobs';
import { works, type WorkRow } from '../works/tables';

/** Matches the scored work with workId and, in a joint dub, its partner's scored work. */
function isScoredWorkOfDub(workId: string): SQL | undefined {
  return and(or(eq(works.id, workId), eq(works.partnerWorkId, workId)), isNotNull(works.overall));
}

async function saveMixKeys(
  { database }: ServerContext,
  workId: string,
  mixedWorks: WorkRow[],
  mixKeys: (string | null)[],
): Promise<void> {
  await database.transaction(async (transaction) => {
    const isMixedWork = and(
      isScoredWorkOfDub(workId),
      inArray(
        works.id,
        mixedWorks.map((work) => work.id),
      ),
    );
    const lockedWorks = await transaction
      .select()
      .from(works)
      .where(isMixedWork)
      .orderBy(works.id)
      .for('no key update');
    // A work was deleted during the mix, so its voice must not be kept.
    if (lockedWorks.length < mixedWorks.length) return enqueueMediaDeletion(transaction, mixKeys);

    for (const [index, work] of lockedWorks.entries()) {
      const status = work.status === 'scoring' ? 'done' : work.status;
      await transaction
        .update(works)
        .set({ mixKey: mixKeys[index], status })
        .where(eq(works.id, work.id));
    }
    await enqueueMediaDeletion(
      transaction,
      lockedWorks.map((work) => work.mixKey),
    );
  });
}

export const mixWorkJob: Job<{ workId: string }> = {
  name: 'mixWork',
  // A learner is waiting on the report screen.
  priority: -1,
  async run(context, { workId }) {
    const mixedWorks = await context.database
      .select()
      .from(works)
      .where(isScoredWorkOfDub(workId))
      .orderBy(works.id);
    if (mixedWorks.length === 0) return;
    // The decoders are slow to load, and an API process never mixes.
    const { mixWorks } = await import('./mixWorks');
    await saveMixKeys(context, workId, mixedWorks, await mixWorks(context, mixedWorks));
  },
};

export async function enqueueMix(
  transaction: Database,
  { id, partnerWorkId }: WorkRow,
): Promise<void> {
  // One queue for both works of a joint dub keeps a slower solo mix from replacing the joint one.
  const queueName = partnerWorkId ? `mix:${[id, partnerWorkId].sort()[0]}` : undefined;
  await enqueueJob(transaction, mixWorkJob, { workId: id }, { queueName });
}

/** Deletes the joint mixes that hold the voices of the matching works, and remixes the partners. */
export async function removeVoicesFromPartnerMixes(
  transaction: Database,
  isRemovedWork: SQL,
): Promise<void> {
  const removedWorkIds = transaction
    .select({ id: works.id })
    .from(works)
    .where(and(isRemovedWork, isNotNull(works.overall)));
  const partnerWorks = await transaction
    .select()
    .from(works)
    .where(inArray(works.partnerWorkId, removedWorkIds))
    .for('no key update');
  for (const partnerWork of partnerWorks) {
    await transaction
      .update(works)
      .set({ partnerWorkId: null, mixKey: null })
      .where(eq(works.id, partnerWork.id));
    await enqueueMediaDeletion(transaction, [partnerWork.mixKey]);
    await enqueueMix(transaction, partnerWork);
  }
}
