import { z } from 'zod';

import { createTextSchema } from '../subtitles/subtitleLine';
import { MAX_REASON_LENGTH } from '../uploads/limits';

/** The text that the author reads after a rejection or a takedown. */
export const decisionReasonSchema = createTextSchema(MAX_REASON_LENGTH).min(1, 'reasonRequired');

export const decisionRecordSchema = z.object({
  id: z.int(),
  decision: z.enum(['approve', 'reject', 'takeDown', 'dismiss']),
  targetKind: z.enum(['upload', 'work', 'clip', 'episode', 'profile']),
  targetId: z.string(),
  /** The target's title at the time of the decision. */
  title: z.string(),
  reason: z.string().nullable(),
  /** Null when the moderator has deleted their account. */
  moderatorName: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type DecisionRecord = z.infer<typeof decisionRecordSchema>;
