import { z } from 'zod';

export const inboxEventSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('uploadApproved'), uploadId: z.uuid(), title: z.string() }),
  z.object({
    kind: z.literal('uploadRejected'),
    uploadId: z.uuid(),
    title: z.string(),
    reason: z.string(),
  }),
  z.object({
    kind: z.literal('workRemoved'),
    workId: z.uuid(),
    title: z.string(),
    reason: z.string(),
  }),
  z.object({ kind: z.literal('profileReset'), reason: z.string() }),
]);
export type InboxEvent = z.infer<typeof inboxEventSchema>;
