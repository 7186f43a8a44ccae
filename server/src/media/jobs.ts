import type { Database } from '../database/connection';
import { enqueueJob, type Job } from '../jobs/job';

export const deleteMediaJob: Job<{ keys: string[] }> = {
  name: 'deleteMedia',
  async run({ mediaStore }, { keys }) {
    for (const key of keys) await mediaStore.deleteRecursively(key);
  },
};

/** Deletes the files at or below each key once transaction commits. Null keys are skipped. */
export async function enqueueMediaDeletion(
  transaction: Database,
  optionalKeys: (string | null)[],
): Promise<void> {
  const keys = optionalKeys.filter((key) => key !== null);
  if (keys.length > 0) await enqueueJob(transaction, deleteMediaJob, { keys });
}
