import { z } from 'zod';

export const scoreSchema = z.int().min(0).max(100);

export const phonemeScoreSchema = z.object({
  /** The id of the sound in its language's sound guide. */
  phoneme: z.string(),
  /** 0 when the phoneme was omitted. A wrong Mandarin tone lowers the score of its final. */
  score: scoreSchema,
  /** The letters to highlight: UTF-16 offsets into the word's reading, or its text in English. */
  startOffset: z.int(),
  endOffset: z.int(),
  /** The sound that was said in its place; null unless the scorer is confident. */
  heardAs: z.string().nullable(),
  /** Present on a Mandarin final. Tones are 1 to 4 after sandhi, and 5 is neutral. */
  tone: z.object({ expected: z.int(), heardAs: z.int().nullable(), score: scoreSchema }).optional(),
});
export type PhonemeScore = z.infer<typeof phonemeScoreSchema>;

export const timeRangeSchema = z.object({ startMs: z.int(), endMs: z.int() });
export type TimeRange = z.infer<typeof timeRangeSchema>;

/** One for each word of the line, in the same order. */
export const wordScoreSchema = z.object({
  text: z.string(),
  reading: z.string().nullable(),
  score: scoreSchema,
  /** Where the word lies in the take; null when it was omitted. */
  timeRange: timeRangeSchema.nullable(),
  phonemeScores: z.array(phonemeScoreSchema),
});
export type WordScore = z.infer<typeof wordScoreSchema>;

export const pauseSchema = z.object({ afterWordIndex: z.int(), durationMs: z.int() });
export type Pause = z.infer<typeof pauseSchema>;

export const PITCH_POINTS_PER_WORD = 5;

/** PITCH_POINTS_PER_WORD values a word, in semitones from the speaker's median; null if unvoiced. */
const pitchCurveSchema = z.array(z.number().nullable());

export const intonationSchema = z.object({
  score: scoreSchema,
  originalCurve: pitchCurveSchema,
  takeCurve: pitchCurveSchema,
});
export type Intonation = z.infer<typeof intonationSchema>;

/** Everything that the scorer measures in a take that contains speech. */
export interface Assessment {
  scorerVersion: string;
  /** The mean of the phoneme scores. */
  score: number;
  accuracy: number;
  fluency: number;
  completeness: number;
  overall: number;
  wordScores: WordScore[];
  /** Hesitations only; pauses at punctuation are not listed. */
  pauses: Pause[];
  /** Null without an original voice to compare with, or with too little voiced speech. */
  intonation: Intonation | null;
  /** From speech onset to the end of speech in the take. */
  speechRange: TimeRange;
  /** True when the take is a digital copy of the clip's own audio. */
  isCopyOfOriginal: boolean;
}
