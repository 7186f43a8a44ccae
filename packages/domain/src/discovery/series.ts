import { groupBy, orderBy, sumBy } from 'es-toolkit';
import { z } from 'zod';

import {
  clipSummarySchema,
  speakerSchema,
  type ClipSummary,
  type Line,
  type Speaker,
} from '../clips/clip';
import { localizedTextSchema, translationsSchema } from '../languages';
import { selectRoleLines } from '../works/work';

const roleSchema = speakerSchema.extend({ lineCount: z.int() });
export type Role = z.infer<typeof roleSchema>;

const seriesEpisodeSchema = clipSummarySchema.extend({
  /** A role's bestScore counts the learner's works on that role and on all lines. */
  roles: z.array(roleSchema.extend({ bestScore: z.int().nullable() })),
});
export type SeriesEpisode = z.infer<typeof seriesEpisodeSchema>;

export const seriesSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  /** Absent from a response that release 1.0.0 cached. */
  titleTranslations: translationsSchema.optional(),
  episodeCount: z.int(),
  dubbedEpisodeCount: z.int(),
  /** The first episode without a score, or the first episode when all have one. */
  nextEpisode: clipSummarySchema,
});
export type SeriesSummary = z.infer<typeof seriesSummarySchema>;

export const seriesSchema = z.object({
  id: z.string(),
  title: z.string(),
  titleTranslations: translationsSchema,
  description: localizedTextSchema,
  /** In story order. */
  episodes: z.array(seriesEpisodeSchema).min(1),
  /** The role of the learner's latest work on one role of this series. */
  lastSpeaker: z.string().nullable(),
});
export type Series = z.infer<typeof seriesSchema>;

export function calculateSeriesProgress(
  episodes: ClipSummary[],
): Omit<SeriesSummary, 'id' | 'title'> {
  const remainingEpisodes = episodes.filter((episode) => episode.bestScore === null);
  return {
    episodeCount: episodes.length,
    dubbedEpisodeCount: episodes.length - remainingEpisodes.length,
    nextEpisode: remainingEpisodes.at(0) ?? episodes[0],
  };
}

/** Lists the speakers who have a line to record. */
export function listRoles(clip: {
  speakers: Speaker[];
  lines: Pick<Line, 'speaker' | 'words'>[];
}): Role[] {
  return clip.speakers
    .map((speaker) => ({ ...speaker, lineCount: selectRoleLines(clip.lines, speaker.name).length }))
    .filter((role) => role.lineCount > 0);
}

/** Lists the characters with their lines over all episodes, the largest role first. */
export function listCharacters(episodes: { roles: Role[] }[]): Role[] {
  const rolesByName = groupBy(
    episodes.flatMap((episode) => episode.roles),
    (role) => role.name,
  );
  const characters = Object.entries(rolesByName).map(([name, roles]) => ({
    name,
    avatarId: roles[0].avatarId,
    lineCount: sumBy(roles, (role) => role.lineCount),
  }));
  return orderBy(characters, ['lineCount'], ['desc']);
}

/** Returns speaker's first episode without a score, or their first one when all have a score. */
export function findNextEpisode<Episode extends Pick<SeriesEpisode, 'roles'>>(
  episodes: Episode[],
  speaker: string,
): Episode | undefined {
  const appearances = episodes.flatMap((episode) =>
    episode.roles.filter((role) => role.name === speaker).map((role) => ({ episode, role })),
  );
  return (appearances.find(({ role }) => role.bestScore === null) ?? appearances.at(0))?.episode;
}
