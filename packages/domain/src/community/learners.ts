import { z } from 'zod';

import { avatarIdSchema } from '../accounts/profile';
import { defineEndpoint, uuidParamsSchema } from '../api/endpoint';
import { cefrLevelSchema, learningLanguageSchema } from '../languages';

/** Has no 0, 1, I, L or O, which are easily mistaken for one another. */
export const FRIEND_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const FRIEND_CODE_LENGTH = 8;
export const FRIEND_LINK_PATH = 'add-friend';

/** Returns the code in a typed code, a friend link, or a pasted message that holds the link. */
export function normalizeFriendCode(input: string): string {
  const text = input.normalize('NFKC');
  const linkedCode = text.match(new RegExp(`${FRIEND_LINK_PATH}/([\\w-]+)`))?.[1];
  return (linkedCode ?? text).toUpperCase().replace(/[^A-Z\d]/g, '');
}

/** All that other learners see of an account in a list. */
export const learnerSummarySchema = z.object({
  id: z.uuid(),
  displayName: z.string(),
  avatarId: avatarIdSchema,
});
export type LearnerSummary = z.infer<typeof learnerSummarySchema>;

const relationSchema = z.enum([
  'self',
  'none',
  'requestSent',
  'requestReceived',
  'friend',
  'blocked',
]);
export type Relation = z.infer<typeof relationSchema>;

const relatedLearnerSchema = learnerSummarySchema.extend({ relation: relationSchema });
export type RelatedLearner = z.infer<typeof relatedLearnerSchema>;

const publicProfileSchema = relatedLearnerSchema.extend({
  learnLang: learningLanguageSchema,
  cefrLevel: cefrLevelSchema.nullable(),
  workCount: z.int(),
  likeCount: z.int(),
  bestScore: z.int().nullable(),
});
export type PublicProfile = z.infer<typeof publicProfileSchema>;

export const getPublicProfileEndpoint = defineEndpoint({
  method: 'GET',
  path: '/learners/:id',
  summary: "Get a learner's public profile",
  access: 'learner',
  params: uuidParamsSchema,
  response: publicProfileSchema,
});

export const setBlockEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/learners/:id/block',
  summary: 'Block or unblock a learner. Blocking ends the friendship and pending invitations',
  access: 'learner',
  params: uuidParamsSchema,
  body: z.object({ isBlocked: z.boolean() }),
});

const friendListSchema = z.object({
  friendCode: z.string(),
  learners: z.array(relatedLearnerSchema),
});
export type FriendList = z.infer<typeof friendListSchema>;

export const getFriendsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/friends',
  summary: "Get the learner's friend code, friends, requests and blocked learners",
  access: 'learner',
  response: friendListSchema,
});

export const requestFriendEndpoint = defineEndpoint({
  method: 'POST',
  path: '/friends',
  summary: 'Send a friend request by code or link, or accept the one that its owner has sent',
  access: 'learner',
  body: z.object({ friendCode: z.string().min(1).max(500) }),
  response: relatedLearnerSchema,
});

export const acceptFriendEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/friends/:id',
  summary: 'Accept the friend request of the learner with this id',
  access: 'learner',
  params: uuidParamsSchema,
});

export const removeFriendEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/friends/:id',
  summary: 'End a friendship, or decline or withdraw a request',
  access: 'learner',
  params: uuidParamsSchema,
});
