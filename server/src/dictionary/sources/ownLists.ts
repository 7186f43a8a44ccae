import { partOfSpeechSchema } from '@cuebird/domain/dictionary/word';
import { createWordId } from '@cuebird/domain/dictionary/wordText';
import { uniqBy } from 'es-toolkit';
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
      ? { text: row.example, translations: { en: row.exampleEn, zh: row.exampleZh } }
      : undefined,
    forms: [],
  }));
}

/**
 * Returns ownEntries followed by the other dictionaryEntries. An own entry replaces the dictionary
 * entry of the same word, whichever spelling that has as its headword, and takes over its forms.
 */
export function mergeOwnEntries(
  ownEntries: DictionaryEntry[],
  dictionaryEntries: DictionaryEntry[],
): DictionaryEntry[] {
  const entriesByHeadword = new Map(
    ownEntries.map((entry, index) => [entry.headword, { ...entry, frequencyRank: index + 1 }]),
  );
  const otherEntries: DictionaryEntry[] = [];
  const claimedEntries = new Set<DictionaryEntry>();
  for (const entry of dictionaryEntries) {
    const spellings = [entry.headword, ...entry.forms];
    const forms = spellings.filter((spelling) => !entriesByHeadword.has(spelling));
    const ownEntry = spellings
      .flatMap((spelling) => entriesByHeadword.get(spelling) ?? [])
      .find((own) => own.phonetic === entry.phonetic && !claimedEntries.has(own));
    if (ownEntry) {
      ownEntry.forms = forms;
      claimedEntries.add(ownEntry);
    } else if (!entriesByHeadword.has(entry.headword)) {
      const frequencyRank = ownEntries.length + otherEntries.length + 1;
      otherEntries.push({ ...entry, frequencyRank, forms: forms.slice(1) });
    }
  }
  // NFKC gives a compatibility character, such as 〸, the id of an ordinary one.
  return uniqBy([...entriesByHeadword.values(), ...otherEntries], (entry) => entry.id);
}
