import { z } from 'zod';

import { clipStatusSchema, lineSchema } from '../clips/clip';
import {
  cefrLevelSchema,
  learningLanguageSchema,
  translationsSchema,
  type LearningLanguage,
} from '../languages';
import { episodeProgressSchema } from './progress';

/** `community` holds learners' uploads. */
export const CHANNEL_THEMES = [
  'dailyLife',
  'anime',
  'literature',
  'vocabulary',
  'songs',
  'speeches',
  'community',
] as const;
export const channelThemeSchema = z.enum(CHANNEL_THEMES);
export type ChannelTheme = z.infer<typeof channelThemeSchema>;

export function getChannelId(lang: LearningLanguage, theme: ChannelTheme): string {
  return `${lang}-${theme}`;
}

export const channelSchema = z.object({
  id: z.string(),
  theme: channelThemeSchema,
  lang: learningLanguageSchema,
  episodeCount: z.int(),
  heardCount: z.int(),
});
export type Channel = z.infer<typeof channelSchema>;

export const episodeSummarySchema = z.object({
  id: z.string(),
  channelId: z.string(),
  theme: channelThemeSchema,
  lang: learningLanguageSchema,
  title: z.string(),
  titleTranslations: translationsSchema,
  level: cefrLevelSchema,
  durationSec: z.int(),
  durationMs: z.int(),
  sizeBytes: z.int(),
  membersOnly: z.boolean(),
  /** Null, like ownerName, in the starter catalogue. */
  ownerId: z.uuid().nullable(),
  ownerName: z.string().nullable(),
  /** Only its owner sees an episode that is not `approved`. */
  status: clipStatusSchema.exclude(['deleted']),
  progress: episodeProgressSchema,
});
export type EpisodeSummary = z.infer<typeof episodeSummarySchema>;

export const listedEpisodeSchema = episodeSummarySchema.extend({
  isLocked: z.boolean(),
  /** Null when the episode is locked. */
  audioUrl: z.string().nullable(),
  /** One sentence a line. Empty when the episode is locked. */
  transcript: z.string(),
});
export type ListedEpisode = z.infer<typeof listedEpisodeSchema>;

export const episodeSchema = episodeSummarySchema.extend({
  audioUrl: z.string(),
  transcript: z.string(),
  lines: z.array(lineSchema),
  /** The next episode of the channel that the learner may play. */
  nextEpisodeId: z.string().nullable(),
});
export type Episode = z.infer<typeof episodeSchema>;

export function isEpisodeLocked(
  episode: { membersOnly: boolean },
  learner: { isMember: boolean },
): boolean {
  return episode.membersOnly && !learner.isMember;
}
