import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { createPageSchema, pageQuerySchema } from '../api/pages';
import { learnerSummarySchema } from './learners';

const inboxEventSchema = z.discriminatedUnion('kind', [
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
  z.object({ kind: z.literal(['friendRequested', 'friendAccepted']) }),
  z.object({
    kind: z.literal([
      'jointDubInvited',
      'jointDubAccepted',
      'jointDubDeclined',
      'jointDubPartFinished',
      'jointDubPublishRequested',
    ]),
    jointDubId: z.uuid(),
    title: z.string(),
  }),
  z.object({
    kind: z.literal([
      'contestInvited',
      'contestAccepted',
      'contestDeclined',
      'contestFinished',
      'contestExpired',
    ]),
    contestId: z.uuid(),
    title: z.string(),
  }),
]);
export type InboxEvent = z.infer<typeof inboxEventSchema>;

const inboxItemSchema = z.object({
  id: z.int(),
  event: inboxEventSchema,
  /** The other learner whom the event is about. */
  sender: learnerSummarySchema.nullable(),
  isRead: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

export const listInboxEndpoint = defineEndpoint({
  method: 'GET',
  path: '/inbox',
  summary: 'List invitations, results and moderation decisions, newest first',
  access: 'learner',
  query: pageQuerySchema,
  response: createPageSchema(inboxItemSchema),
});

export const getUnreadCountEndpoint = defineEndpoint({
  method: 'GET',
  path: '/inbox/unread',
  summary: 'Count the unread inbox items',
  access: 'learner',
  response: z.object({ unreadCount: z.int() }),
});

export const markInboxReadEndpoint = defineEndpoint({
  method: 'POST',
  path: '/inbox/read',
  summary: 'Mark as read the items up to lastSeenId, or those about one contest or joint dub',
  access: 'learner',
  body: z.union([z.object({ lastSeenId: z.int() }), z.object({ invitationId: z.uuid() })]),
});
