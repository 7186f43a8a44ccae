import { z } from 'zod';

import { cefrLevelSchema, learningLanguageSchema } from '../languages';

/** The cast of the starter catalogue. Learners choose one of the same faces as their avatar. */
export const AVATAR_IDS = [
  'mia',
  'ben',
  'leo',
  'lin',
  'aya',
  'sam',
  'noor',
  'kai',
  'rosa',
  'otto',
] as const;
export const avatarIdSchema = z.enum(AVATAR_IDS);
export type AvatarId = z.infer<typeof avatarIdSchema>;

export const IDENTITIES = [
  'primarySchool',
  'middleSchool',
  'highSchool',
  'university',
  'workingAdult',
] as const;
export type Identity = (typeof IDENTITIES)[number];

export const GOALS = ['conversation', 'exams', 'travel', 'work', 'entertainment'] as const;
export type Goal = (typeof GOALS)[number];

export const ROLES = ['learner', 'moderator'] as const;
export type Role = (typeof ROLES)[number];

export const MAX_DISPLAY_NAME_LENGTH = 30;

export const profileFieldsSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1)
    .max(MAX_DISPLAY_NAME_LENGTH)
    .regex(/^[^\p{Cc}\p{Bidi_Control}]*$/u, 'must not contain a control character')
    .regex(/[^\p{Z}\p{M}\p{Default_Ignorable_Code_Point}]/u, 'must contain a visible character'),
  avatarId: avatarIdSchema,
  learnLang: learningLanguageSchema,
  identity: z.enum(IDENTITIES),
  goal: z.enum(GOALS),
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

export const profileSchema = profileFieldsSchema.extend({
  id: z.uuid(),
  /** Empty until onboarding is complete. */
  displayName: z.string(),
  isOnboarded: z.boolean(),
  /** The account's e-mail address or phone number. Only its owner sees it. */
  recipient: z.string(),
  /** The level in the study language of learnLang. */
  cefrLevel: cefrLevelSchema.nullable(),
  isMember: z.boolean(),
  memberUntil: z.iso.datetime().nullable(),
  role: z.enum(ROLES),
  createdAt: z.iso.datetime(),
});
export type Profile = z.infer<typeof profileSchema>;
