import { slugSchema } from '@cuebird/domain/api/endpoint';
import {
  cefrLevelSchema,
  localizedTextSchema,
  translationsSchema,
} from '@cuebird/domain/languages';
import { choiceTaskSchema } from '@cuebird/domain/lessons/lesson';
import { z } from 'zod';

/** Text in the markup of parseExample. */
const markupSchema = z.string().min(1);

const phraseScriptSchema = z.strictObject({
  text: markupSchema,
  /** Replaces text in British English. */
  british: markupSchema.optional(),
  speech: z.string().optional(),
  ...translationsSchema.shape,
});
export type PhraseScript = z.infer<typeof phraseScriptSchema>;

/** A lesson as it is written in YAML. */
export const lessonScriptSchema = z.strictObject({
  id: slugSchema,
  badge: z.string().min(1).max(5),
  level: cefrLevelSchema.nullable().default(null),
  title: localizedTextSchema.strict(),
  explanation: localizedTextSchema.strict(),
  rule: localizedTextSchema.strict(),
  examples: z.array(phraseScriptSchema).min(3),
  contrasts: z.array(z.array(markupSchema).min(2).max(4)).default([]),
  questions: z
    .array(
      phraseScriptSchema.extend({
        task: choiceTaskSchema.default('gap'),
        options: z.array(markupSchema).min(2).max(4),
      }),
    )
    .default([]),
  sentences: z
    .array(z.strictObject({ parts: z.array(markupSchema).min(3), ...translationsSchema.shape }))
    .default([]),
  speaking: z.array(markupSchema).optional(),
});
export type LessonScript = z.infer<typeof lessonScriptSchema>;
