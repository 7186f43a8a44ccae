import { z } from 'zod';

import { cefrLevelSchema, localizedTextSchema, translationsSchema } from '../languages';
import { localDateSchema } from '../localDate';
import { scoreSchema } from '../scoring/assessment';
import { exampleSchema } from '../sounds/example';

export const LESSON_MODULES = ['alphabet', 'pronunciation', 'grammar', 'phonics'] as const;
export const lessonModuleSchema = z.enum(LESSON_MODULES);
export type LessonModule = z.infer<typeof lessonModuleSchema>;

/** Marks the missing part of a question. */
export const GAP = '___';

const phraseSchema = exampleSchema.extend({
  /** What the device's voice reads: 爸 for the initial b. */
  speech: z.string(),
  translations: translationsSchema,
});
export type Phrase = z.infer<typeof phraseSchema>;

/** Selects the instruction that the app shows above a multiple-choice question. */
export const choiceTaskSchema = z.enum([
  'gap',
  'reading',
  'spelling',
  'lowerCase',
  'sound',
  'rhyme',
  'silent',
  'beats',
  'whispered',
  'initial',
  'final',
  'tone',
  'spoken',
]);

const questionFields = {
  options: z.array(phraseSchema).min(2),
  /** The correct option; in an order exercise, every option in the correct order. */
  answerIndexes: z.array(z.int()),
  /** Shown after a wrong answer. */
  tip: localizedTextSchema,
};

export const exerciseSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('choice'),
    task: choiceTaskSchema,
    prompt: phraseSchema,
    ...questionFields,
  }),
  z.object({ type: z.literal('listen'), ...questionFields }),
  z.object({ type: z.literal('order'), translations: translationsSchema, ...questionFields }),
  z.object({ type: z.literal('speak'), prompt: phraseSchema, soundId: z.string().nullable() }),
]);
export type Exercise = z.infer<typeof exerciseSchema>;
export type ExerciseOf<Type extends Exercise['type']> = Extract<Exercise, { type: Type }>;
export type Question = Exclude<Exercise, { type: 'speak' }>;

const lessonHeadingSchema = z.object({
  id: z.string(),
  module: lessonModuleSchema,
  /** A few characters that stand for the lesson: "/θ/", "あ", "-ed". */
  badge: z.string(),
  title: localizedTextSchema,
  /** A glimpse of the examples, for lists. */
  preview: z.string(),
  level: cefrLevelSchema.nullable(),
  soundKind: z.enum(['vowel', 'consonant', 'tone']).nullable(),
});

export const lessonSchema = lessonHeadingSchema.extend({
  explanation: localizedTextSchema,
  /** The point of the lesson in one line. */
  rule: localizedTextSchema,
  examples: z.array(phraseSchema).min(1),
  /** Words that differ in one sound, to compare by ear. */
  contrasts: z.array(z.array(phraseSchema)),
  exercises: z.array(exerciseSchema).min(1),
});
export type Lesson = z.infer<typeof lessonSchema>;

const lessonResultSchema = z.object({ score: scoreSchema, localDate: localDateSchema });
export type LessonResult = z.infer<typeof lessonResultSchema>;

export const lessonSummarySchema = lessonHeadingSchema.extend({
  latestResult: lessonResultSchema.nullable(),
  /** The learner's recent average for the lesson's sound, when that sound is weak. */
  weakSoundScore: scoreSchema.nullable(),
});
export type LessonSummary = z.infer<typeof lessonSummarySchema>;

export function getSoundLessonId(soundId: string): string {
  return `pronunciation-${soundId.replace(':', '-long')}`;
}
