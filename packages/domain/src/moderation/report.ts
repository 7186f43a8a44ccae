import { z } from 'zod';

import { slugSchema } from '../api/endpoint';
import { learnerSummarySchema } from '../community/learners';
import { subtitleLineSchema } from '../subtitles/subtitleLine';

export const reportTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['work', 'profile']), id: z.uuid() }),
  z.object({ kind: z.enum(['clip', 'episode']), id: slugSchema }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const REPORT_REASONS = [
  'inappropriate',
  'harassment',
  'copyright',
  'spam',
  'personalInformation',
  'other',
] as const;
export const reportReasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReasonSchema>;

/** The open reports on one target, with what a moderator needs to judge it. */
export const reportedItemSchema = z.object({
  target: reportTargetSchema,
  /** The title of the clip or episode, or the display name of the profile. */
  title: z.string(),
  /** Null for the starter catalogue. */
  author: learnerSummarySchema.nullable(),
  coverUrl: z.string().nullable(),
  mediaUrl: z.string().nullable(),
  lines: z.array(subtitleLineSchema),
  /** One entry for each report. */
  reasons: z.array(reportReasonSchema),
  firstReportedAt: z.iso.datetime(),
});
export type ReportedItem = z.infer<typeof reportedItemSchema>;
