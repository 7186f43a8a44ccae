import { partOfSpeechSchema } from '@cuebird/domain/dictionary/word';
import { createWordId } from '@cuebird/domain/dictionary/wordText';
import { z } from 'zod';

import { readContentTable } from './contentFiles';
import type { DictionaryEntry } from './entry';

const rowSchema = z.object({
  headword: z.string().min(1),
  reading: z.string().min(1),
  partOfSpeech: partOfSpeechSchema,
  en: z.string().min(1),
  zh: z.string().min(1).optional(),
  example: z.string().optional(),
  exampleReading: z.string().optional(),
  exampleEn: z.string().optional(),
  exampleZh: z.string().optional(),
});

/** Reads one of our own Japanese or Mandarin lists, which are in teaching order. */
export async function loadOwnList(
  studyLanguage: 'ja' | 'zh',
  relativePath: string,
): Promise<DictionaryEntry[]> {
  return (await readContentTable(relativePath, rowSchema)).map((row) => ({
    id: createWordId(studyLanguage, row.headword),
    headword: row.headword,
    phonetic: row.reading,
    partOfSpeech: row.partOfSpeech,
    meaning: { en: row.en, zh: row.zh },
    example: row.example
      ? {
          text: row.example,
          reading: row.exampleReading,
          translations: { en: row.exampleEn, zh: row.exampleZh },
        }
      : undefined,
    forms: [],
  }));
}
