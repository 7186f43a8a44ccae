import { levelTestRunSchema, type LevelTestRun } from '@cuebird/domain/lessons/levelTestRun';
import { z } from 'zod';

import type { AccountStoreDefinition } from './accountStores';

export const levelTestRunStore: AccountStoreDefinition<{ run: LevelTestRun | null }> = {
  name: 'levelTestRun',
  schema: z.object({ run: levelTestRunSchema.nullable() }),
  initialState: { run: null },
};
