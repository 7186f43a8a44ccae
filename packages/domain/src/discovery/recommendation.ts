import { z } from 'zod';

import { GOALS, IDENTITIES } from '../accounts/profile';
import { clipSummarySchema } from '../clips/clip';
import { cefrLevelSchema } from '../languages';

const reasonSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('nextEpisode') }),
  z.object({ kind: z.literal('weakSound'), soundId: z.string(), occurrenceCount: z.int() }),
  z.object({ kind: z.literal('dueWords'), headwords: z.array(z.string()) }),
  z.object({ kind: z.literal('liked') }),
  z.object({ kind: z.literal('goal'), goal: z.enum(GOALS) }),
  z.object({ kind: z.literal('identity'), identity: z.enum(IDENTITIES) }),
  z.object({
    kind: z.literal('level'),
    /** `assumed` stands for the level of a learner who has not saved one. */
    fit: z.enum(['same', 'easier', 'harder', 'assumed']),
    level: cefrLevelSchema,
  }),
  z.object({ kind: z.literal('beatScore'), bestScore: z.int() }),
  z.object({ kind: z.literal('notDubbed') }),
]);
export type RecommendationReason = z.infer<typeof reasonSchema>;

export const recommendationSchema = z.object({
  clip: clipSummarySchema,
  /** The most personal reason first. */
  reasons: z.array(reasonSchema).min(1),
});
export type Recommendation = z.infer<typeof recommendationSchema>;
