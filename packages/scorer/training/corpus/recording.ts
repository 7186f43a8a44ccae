import type { StudyLanguage } from '@cuebird/domain/languages';
import type { TimeRange } from '@cuebird/domain/scoring/assessment';
import { z } from 'zod';

import type { PreparedText } from '../../src/text/preparedText';
import { manifestRowSchema } from './manifest';

export const SET_NAMES = [
  'en-learners',
  'en-native',
  'ja-sentences',
  'ja-words',
  'zh-sentences',
  'zh-syllables',
] as const;
/** A set of the data directory, or the words that are cut from a language's sentences. */
export type SetName = (typeof SET_NAMES)[number] | `${StudyLanguage}-excerpts`;

export const MAX_SENTENCE_RATING = 10;
export const MAX_PHONEME_RATING = 2;

const expertLabelsSchema = z.object({
  accuracy: z.number(),
  fluency: z.number(),
  total: z.number(),
  /** One list for each word. */
  phonemeScores: z.array(z.array(z.number())),
});
export type ExpertLabels = z.infer<typeof expertLabelsSchema>;

export const corpusRowSchema = manifestRowSchema.extend({
  id: z.string(),
  speaker: z.string(),
  age: z.number().optional(),
  accent: z.string().optional(),
  /** Kana, or pinyin with tone digits. */
  reading: z.string().optional(),
  /** Present for learners only. */
  labels: expertLabelsSchema.optional(),
});
export type CorpusRow = z.infer<typeof corpusRowSchema>;

export interface Recording extends CorpusRow {
  setName: SetName;
  language: StudyLanguage;
  filePath: string;
  preparedText: PreparedText;
  /** Decides which models may train on the recording; see speakerGroups.ts. */
  speakerGroup: number;
  /** Present when the recording is one word of the recording sourceId. */
  excerpt?: TimeRange & { sourceId: string };
}
