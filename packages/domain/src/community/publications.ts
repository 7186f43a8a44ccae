import { z } from 'zod';

import { defineEndpoint, uuidParamsSchema } from '../api/endpoint';
import { createPageSchema, pageQuerySchema } from '../api/pages';
import { clipSummarySchema } from '../clips/clip';
import { scoreSchema } from '../scoring/assessment';
import { learnerSummarySchema } from './learners';

const MEMBER_FEED_WEIGHT = 1.2;
const FEED_HALF_LIFE_MS = 24 * 60 * 60 * 1000;

/**
 * Returns a work's sort key in the feed. Its weight halves each day; as a logarithm, that decay is
 * a constant bonus for newer works, so the key does not change with time and can be indexed.
 */
export function calculateFeedScore(work: {
  overall: number;
  likes: number;
  boosted: boolean;
  publishedAt: Date;
}): number {
  const weight =
    (work.overall + 1) * Math.sqrt(work.likes + 1) * (work.boosted ? MEMBER_FEED_WEIGHT : 1);
  return Math.log2(weight) + work.publishedAt.getTime() / FEED_HALF_LIFE_MS;
}

const publicWorkSchema = z.object({
  id: z.uuid(),
  clip: clipSummarySchema,
  /** Two in a joint dub. */
  performers: z.array(
    learnerSummarySchema.extend({ speaker: z.string().nullable(), overall: scoreSchema }),
  ),
  /** Null when the clip is locked for the viewer. */
  mixUrl: z.string().nullable(),
  likes: z.int(),
  isLiked: z.boolean(),
  boosted: z.boolean(),
  publishedAt: z.iso.datetime(),
});
export type PublicWork = z.infer<typeof publicWorkSchema>;

const publicWorkQuerySchema = pageQuerySchema.extend({ learnerId: z.uuid().optional() });
export type PublicWorkQuery = z.infer<typeof publicWorkQuerySchema>;

export const listPublicWorksEndpoint = defineEndpoint({
  method: 'GET',
  path: '/community/works',
  summary:
    "List published works in feed order: those of learnerId, or all in the viewer's language",
  access: 'learner',
  query: publicWorkQuerySchema,
  response: createPageSchema(publicWorkSchema),
});

export const getPublicWorkEndpoint = defineEndpoint({
  method: 'GET',
  path: '/community/works/:id',
  summary: 'Get a published work',
  access: 'learner',
  params: uuidParamsSchema,
  response: publicWorkSchema,
});

export const setWorkLikeEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/community/works/:id/like',
  summary: 'Like a published work, or take the like back',
  access: 'learner',
  params: uuidParamsSchema,
  body: z.object({ isLiked: z.boolean() }),
  response: publicWorkSchema,
});

const publicationSchema = z.object({
  state: z.enum(['unavailable', 'private', 'awaitingPartner', 'published']),
  contestId: z.uuid().nullable(),
  jointDubId: z.uuid().nullable(),
});
export type Publication = z.infer<typeof publicationSchema>;

export const getPublicationEndpoint = defineEndpoint({
  method: 'GET',
  path: '/works/:id/publication',
  summary: "Get whether the learner's work is published, and its contest or joint dub",
  access: 'learner',
  params: uuidParamsSchema,
  response: publicationSchema,
});

export const setPublicationEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/works/:id/publication',
  summary: 'Publish or unpublish a work. A joint dub is public while both learners publish it',
  access: 'learner',
  params: uuidParamsSchema,
  body: z.object({ isPublished: z.boolean() }),
  response: publicationSchema,
});
