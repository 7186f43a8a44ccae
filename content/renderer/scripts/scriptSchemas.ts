import { avatarIdSchema } from '@cuebird/domain/accounts/profile';
import {
  cefrLevelSchema,
  localizedTextSchema,
  translationsSchema,
} from '@cuebird/domain/languages';
import { z } from 'zod';

import { BACKGROUND_IDS, EXPRESSIONS, PROP_IDS } from '../../artwork/shot';
import { renderedEpisodeSchema } from '../../catalogue/renderedCatalogue';
import { chordsSchema, melodySchema } from '../songs/notation';

export const ambienceSchema = z.enum([
  'room',
  'cafe',
  'kitchen',
  'office',
  'street',
  'market',
  'station',
  'train',
  'harbour',
  'beach',
  'park',
  'night',
  'rain',
  'wind',
]);
export type Ambience = z.infer<typeof ambienceSchema>;

/** The name of each cast member in the language of the directory. */
export const castNamesSchema = z.record(avatarIdSchema, z.string().min(1));

const textFields = {
  text: z.string().min(1),
  translations: translationsSchema,
  /** Kana or tone-marked pinyin that replaces the dictionary's, keyed by the word as written. */
  readings: z.record(z.string(), z.string()).optional(),
  /** Shown beside the characters during the line. */
  prop: z.enum(PROP_IDS).optional(),
};

const spokenLineSchema = z.strictObject({
  ...textFields,
  speaker: avatarIdSchema,
  expression: z.enum(EXPRESSIONS).default('neutral'),
  /** Silence added before the line, on top of the standard gap. */
  pauseMs: z.int().min(0).max(3000).default(0),
});
export type SpokenLine = z.infer<typeof spokenLineSchema>;

const slugSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

const titleFields = { title: z.string().min(1), titleTranslations: translationsSchema };

const itemFields = {
  ...titleFields,
  level: cefrLevelSchema,
  membersOnly: z.boolean().default(false),
};

const sceneSchema = z.strictObject({
  ...itemFields,
  tags: z.array(z.string()).min(1),
  background: z.enum(BACKGROUND_IDS),
  ambience: ambienceSchema,
  /** The characters on screen, from left to right. */
  cast: z.array(avatarIdSchema).min(1).max(2),
  lines: z.array(spokenLineSchema).min(1),
});
export type Scene = z.infer<typeof sceneSchema>;

export const clipScriptSchema = sceneSchema.extend({ slug: slugSchema });

export const seriesScriptSchema = z.strictObject({
  slug: slugSchema,
  ...titleFields,
  description: localizedTextSchema,
  episodes: z.array(sceneSchema).min(1),
});

export const episodeScriptSchema = z.strictObject({
  slug: slugSchema,
  ...itemFields,
  theme: renderedEpisodeSchema.shape.theme.exclude(['songs']),
  ambience: ambienceSchema.default('room'),
  lines: z.array(spokenLineSchema).min(1),
});

const songSchema = z.strictObject({
  /** The authors and dates that put the words and the melody in the public domain. */
  credit: z.string().min(1),
  singer: avatarIdSchema,
  expression: z.enum(EXPRESSIONS).default('happy'),
  beatsPerMinute: z.int().positive(),
  beatsPerBar: z.literal([3, 4]),
  /** The beats before the first note of the melody. */
  introBeats: z.number().min(4),
  /** Semitones added to the melody and the chords. */
  transpose: z.int().default(0),
  instrument: z.enum(['piano', 'musicBox', 'guitar', 'harp', 'koto']),
  /** Covers the whole song, with its introduction and final bar. */
  chords: chordsSchema,
  lines: z.array(z.strictObject({ ...textFields, melody: melodySchema })).min(1),
});
export type Song = z.infer<typeof songSchema>;

export const songScriptSchema = z.strictObject({
  slug: slugSchema,
  ...itemFields,
  tags: sceneSchema.shape.tags,
  background: sceneSchema.shape.background,
  song: songSchema,
});

/** An episode of the songs channel: spoken lines, then the song of songs.yaml with songSlug. */
export const songEpisodeScriptSchema = episodeScriptSchema
  .omit({ theme: true, ambience: true })
  .extend({ songSlug: slugSchema });
