import { z } from 'zod';

export const LEARNING_LANGUAGES = ['en-US', 'en-GB', 'ja', 'zh'] as const;
export const learningLanguageSchema = z.enum(LEARNING_LANGUAGES);
export type LearningLanguage = z.infer<typeof learningLanguageSchema>;

/** The key of a learner's level, plans and notebook, which en-US and en-GB share. */
export const studyLanguageSchema = z.enum(['en', 'ja', 'zh']);
export type StudyLanguage = z.infer<typeof studyLanguageSchema>;

export function getStudyLanguage(lang: LearningLanguage): StudyLanguage {
  return lang === 'en-US' || lang === 'en-GB' ? 'en' : lang;
}

export const interfaceLanguageSchema = z.enum(['en', 'zh']);
export type InterfaceLanguage = z.infer<typeof interfaceLanguageSchema>;

/** Text in both interface languages. */
export const localizedTextSchema = z.object({ en: z.string().min(1), zh: z.string().min(1) });
export type LocalizedText = z.infer<typeof localizedTextSchema>;

/** Translations of learning material. The material's own language is absent. */
export const translationsSchema = localizedTextSchema.partial();
export type Translations = z.infer<typeof translationsSchema>;

export const CEFR_LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'] as const;
export const cefrLevelSchema = z.enum(CEFR_LEVELS);
export type CefrLevel = z.infer<typeof cefrLevelSchema>;
