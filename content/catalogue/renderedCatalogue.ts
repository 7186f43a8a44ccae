import { clipKindSchema, speakerSchema, tempoSchema } from '@cuebird/domain/clips/clip';
import {
  cefrLevelSchema,
  learningLanguageSchema,
  localizedTextSchema,
  translationsSchema,
} from '@cuebird/domain/languages';
import { lineReferenceSchema } from '@cuebird/scorer/lineReference';
import { z } from 'zod';

export const renderedLineSchema = z.object({
  startMs: z.int(),
  endMs: z.int(),
  text: z.string(),
  speaker: z.string(),
  translations: translationsSchema,
  /** Readings that replace the dictionary's, keyed by the word as written. */
  readings: z.record(z.string(), z.string()).optional(),
  reference: lineReferenceSchema.nullable(),
});
export type RenderedLine = z.infer<typeof renderedLineSchema>;

const renderedItemSchema = z.object({
  id: z.string(),
  /** Changes whenever the item's data or media change. */
  contentHash: z.string(),
  /** Position in the lists of its language, ascending. */
  sortOrder: z.int(),
  title: z.string(),
  titleTranslations: translationsSchema,
  lang: learningLanguageSchema,
  level: cefrLevelSchema,
  membersOnly: z.boolean(),
  durationMs: z.int(),
  /** This and the other file paths are relative to the catalogue's directory. */
  mediaFile: z.string(),
  lines: z.array(renderedLineSchema),
});

export const renderedClipSchema = renderedItemSchema.extend({
  kind: clipKindSchema,
  tags: z.array(z.string()),
  width: z.int(),
  height: z.int(),
  coverFile: z.string(),
  backgroundFile: z.string().nullable(),
  speakers: z.array(speakerSchema),
  tempo: tempoSchema.nullable(),
  series: z
    .object({
      id: z.string(),
      title: z.string(),
      titleTranslations: translationsSchema,
      description: localizedTextSchema,
      episodeNumber: z.int(),
    })
    .nullable(),
});
export type RenderedClip = z.infer<typeof renderedClipSchema>;

export const renderedEpisodeSchema = renderedItemSchema.extend({
  theme: z.enum(['anime', 'literature', 'vocabulary', 'dailyLife', 'songs', 'speeches']),
});
export type RenderedEpisode = z.infer<typeof renderedEpisodeSchema>;

export interface RenderedCatalogue {
  directory: string;
  clips: RenderedClip[];
  episodes: RenderedEpisode[];
}
