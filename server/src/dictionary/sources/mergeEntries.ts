import { createHeteronymId, isHeteronym } from '@cuebird/domain/dictionary/heteronyms';

import type { DictionaryEntry } from './entry';

/** Gives each own entry the forms of the same word in dictionaryEntries, and returns the rest. */
function transferForms(
  ownEntries: DictionaryEntry[],
  dictionaryEntries: DictionaryEntry[],
): DictionaryEntry[] {
  const ownHeadwords = new Set(ownEntries.map((entry) => entry.headword));
  const unmatchedEntries = new Map(
    ownEntries.map((entry) => [`${entry.headword}/${entry.phonetic}`, entry]),
  );
  const otherEntries: DictionaryEntry[] = [];
  for (const entry of dictionaryEntries) {
    const spellings = [entry.headword, ...entry.forms];
    const ownEntry = spellings
      .map((spelling) => unmatchedEntries.get(`${spelling}/${entry.phonetic}`))
      .find(Boolean);
    if (ownEntry) {
      ownEntry.forms = spellings.filter((spelling) => !ownHeadwords.has(spelling));
      unmatchedEntries.delete(`${ownEntry.headword}/${ownEntry.phonetic}`);
    } else {
      entry.forms = entry.forms.filter((form) => !ownHeadwords.has(form));
      otherEntries.push(entry);
    }
  }
  return otherEntries;
}

/**
 * Returns ownEntries followed by the other dictionaryEntries, ranked in that order. Of the entries
 * that share an id the first is kept, and also each other reading of a Mandarin character.
 */
export function mergeEntries(
  studyLanguage: 'ja' | 'zh',
  ownEntries: DictionaryEntry[],
  dictionaryEntries: DictionaryEntry[],
): DictionaryEntry[] {
  const entriesById = new Map<string, DictionaryEntry>();
  for (const entry of ownEntries.concat(transferForms(ownEntries, dictionaryEntries))) {
    const usualReading = studyLanguage === 'zh' && entriesById.get(entry.id)?.phonetic;
    if (usualReading && isHeteronym(entry.headword, entry.phonetic, usualReading)) {
      entry.id = createHeteronymId(entry.id, entry.phonetic);
    }
    if (entriesById.has(entry.id)) continue;
    entry.frequencyRank = entriesById.size + 1;
    entriesById.set(entry.id, entry);
  }
  return [...entriesById.values()];
}
