import { z } from 'zod';

import { defineEndpoint, slugSchema, uuidParamsSchema } from '../api/endpoint';
import { createPageSchema, pageQuerySchema } from '../api/pages';
import { clipSummarySchema } from '../clips/clip';
import { scoreSchema } from '../scoring/assessment';
import { invitationAnswerSchema } from './invitations';
import { learnerSummarySchema } from './learners';

export const JOINT_DUB_INVITATION_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

const jointDubStateSchema = z.enum(['pending', 'accepted', 'declined', 'cancelled', 'expired']);
export type JointDubState = z.infer<typeof jointDubStateSchema>;

const castMemberSchema = learnerSummarySchema.extend({
  speaker: z.string(),
  overall: scoreSchema.nullable(),
});
export type CastMember = z.infer<typeof castMemberSchema>;

const jointDubSchema = z.object({
  id: z.uuid(),
  clip: clipSummarySchema,
  state: jointDubStateSchema,
  host: castMemberSchema,
  guest: castMemberSchema,
  /** The viewer's work. */
  workId: z.uuid().nullable(),
  partnerWorkId: z.uuid().nullable(),
  /** The mix of both voices, once both parts are finished. */
  mixUrl: z.string().nullable(),
  expiresAt: z.iso.datetime(),
});
export type JointDub = z.infer<typeof jointDubSchema>;

const speakerSchema = z.string().min(1).max(100);
const newJointDubSchema = z.object({
  id: z.uuid(),
  clipId: slugSchema,
  guestId: z.uuid(),
  hostSpeaker: speakerSchema,
  guestSpeaker: speakerSchema,
});
export type NewJointDub = z.infer<typeof newJointDubSchema>;

export const createJointDubEndpoint = defineEndpoint({
  method: 'POST',
  path: '/invites',
  summary: 'Invite a friend to a joint dub, with one role each',
  access: 'learner',
  body: newJointDubSchema,
  response: jointDubSchema,
});

export const listJointDubsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/invites',
  summary: "List the learner's pending and accepted joint dubs, newest first",
  access: 'learner',
  query: pageQuerySchema,
  response: createPageSchema(jointDubSchema),
});

export const getJointDubEndpoint = defineEndpoint({
  method: 'GET',
  path: '/invites/:id',
  summary: 'Get a joint dub',
  access: 'learner',
  params: uuidParamsSchema,
  response: jointDubSchema,
});

export const answerJointDubEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/invites/:id',
  summary: 'Accept, decline or cancel an invitation to a joint dub',
  access: 'learner',
  params: uuidParamsSchema,
  body: invitationAnswerSchema,
  response: jointDubSchema,
});
