import { z } from 'zod';

import { defineEndpoint, uuidParamsSchema } from '../api/endpoint';
import { createPageSchema, pageQuerySchema } from '../api/pages';
import { learnerSummarySchema } from '../community/learners';
import { uploadSchema, uploadSummarySchema } from '../uploads/upload';
import { decisionReasonSchema, decisionRecordSchema } from './decision';
import { reportedItemSchema, reportReasonSchema, reportTargetSchema } from './report';

const queuedUploadSchema = uploadSummarySchema.extend({ owner: learnerSummarySchema });
export type QueuedUpload = z.infer<typeof queuedUploadSchema>;

export const listQueuedUploadsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/moderation/uploads',
  summary: 'List pending uploads, oldest first',
  access: 'moderator',
  query: pageQuerySchema,
  response: createPageSchema(queuedUploadSchema),
});

/** The revision that the moderator reviewed. The decision is refused after a later edit. */
const revisionSchema = z.int().optional();

const uploadDecisionSchema = z.discriminatedUnion('decision', [
  z.object({ decision: z.literal('approve'), revision: revisionSchema }),
  z.object({
    decision: z.literal('reject'),
    revision: revisionSchema,
    reason: decisionReasonSchema,
  }),
]);
export type UploadDecision = z.infer<typeof uploadDecisionSchema>;

export const decideUploadEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/uploads/:id',
  summary: 'Approve an upload, or reject it with a reason',
  access: 'moderator',
  params: uuidParamsSchema,
  body: uploadDecisionSchema,
  response: uploadSchema,
});

export const createReportEndpoint = defineEndpoint({
  method: 'POST',
  path: '/moderation/reports',
  summary: 'Report a work, clip, episode or profile. A repeated report replaces the open one',
  access: 'learner',
  body: z.object({ target: reportTargetSchema, reason: reportReasonSchema }),
});

export const listReportedItemsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/moderation/reports',
  summary: 'List the targets of open reports, oldest first',
  access: 'moderator',
  query: pageQuerySchema,
  response: createPageSchema(reportedItemSchema),
});

const reportDecisionSchema = z.discriminatedUnion('decision', [
  z.object({ decision: z.literal('dismiss'), target: reportTargetSchema }),
  z.object({
    decision: z.literal('takeDown'),
    target: reportTargetSchema,
    reason: decisionReasonSchema,
  }),
]);
export type ReportDecision = z.infer<typeof reportDecisionSchema>;

export const decideReportsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/moderation/decisions',
  summary: 'Resolve the open reports on a target: take it down with a reason, or dismiss them',
  access: 'moderator',
  body: reportDecisionSchema,
});

export const listDecisionsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/moderation/decisions',
  summary: 'List the decisions of all moderators, newest first',
  access: 'moderator',
  query: pageQuerySchema,
  response: createPageSchema(decisionRecordSchema),
});
