import { createWordId } from '@cuebird/domain/dictionary/wordText';

import { VARIANT_ID_SUFFIX, type DictionaryEntry } from '../entry';
import { combineRanks, loadEcdictRows, type EcdictRow } from './ecdict';
import {
  describeFromDictionaries,
  describePlural,
  loadOwnDescriptions,
  type Description,
} from './meanings';
import { findBritishSpellings } from './spellingVariants';
import { loadWordNet } from './wordNet';

export const CORE_WORDS_PATH = 'english/core-words.tsv';
const OWN_ENTRY_PATHS = [
  CORE_WORDS_PATH,
  'english/exam-words.tsv',
  'english/supplement.tsv',
  'english/second-senses.tsv',
];

/** "evening" is common enough to be a word of its own, not a form of the verb "even". */
const MAX_INDEPENDENT_FORM_RANK = 2000;
/** So is "clothing", whose rank is near that of its lemma. "found" is a form of "find". */
const MAX_INDEPENDENT_RANK_RATIO = 6;

export interface EnglishDictionary {
  /** Phonetics are empty until addPhonetics runs. */
  entriesById: Map<string, DictionaryEntry>;
  /** The rows of both spellings of a word lead to one entry. */
  entriesByRow: Map<EcdictRow, DictionaryEntry>;
  /** The rows that have an exam tag. */
  examRows: EcdictRow[];
}

/** ECDICT lists only the British "cancelled", not the American "canceled". */
function listInflections({ headword, inflections }: EcdictRow): string[] {
  if (!/[aeiou].+[ae]l$/.test(headword)) return inflections;
  return inflections.flatMap((form) => [form, form.replace(/ll(?=ed$|ing$)/, 'l')]);
}

function createEntry(description: Description, rows: EcdictRow[]): DictionaryEntry {
  const [row, britishRow] = [rows.at(0), rows.at(1)];
  return {
    id: createWordId('en', description.headword),
    phonetic: '',
    britishHeadword: britishRow?.headword,
    frequencyRank:
      row && combineRanks(row.americanRank, Math.min(...rows.map((each) => each.britishRank))),
    forms: rows.flatMap(listInflections).concat(britishRow?.headword ?? []),
    ...description,
  };
}

/** Decides whether a tapped inflection that is also a headword denotes that headword. */
function isIndependentForm(
  form: DictionaryEntry,
  lemma: DictionaryEntry,
  hasOwnEntry: boolean,
): boolean {
  const [formRank, lemmaRank] = [form, lemma].map((entry) => entry.frequencyRank ?? Infinity);
  if (!hasOwnEntry) return formRank < lemmaRank;
  return formRank < Math.max(MAX_INDEPENDENT_FORM_RANK, MAX_INDEPENDENT_RANK_RATIO * lemmaRank);
}

export async function buildEnglishDictionary(): Promise<EnglishDictionary> {
  const rows = await loadEcdictRows();
  const wordNet = await loadWordNet();
  const ownDescriptions = await loadOwnDescriptions(...OWN_ENTRY_PATHS);
  const rowsByHeadword = new Map(rows.map((row) => [row.headword, row]));
  const britishRows = findBritishSpellings(rowsByHeadword, wordNet);
  const britishRowSet = new Set(britishRows.values());

  function describeHeadword(headword: string): Description | undefined {
    const row = rowsByHeadword.get(headword);
    return (
      ownDescriptions.get(headword.toLowerCase()) ?? (row && describeFromDictionaries(row, wordNet))
    );
  }

  function describeRow(row: EcdictRow): Description | undefined {
    const isListedPlural = row.examTags.length > 0 && /(s|ia)$/i.test(row.headword);
    const description = describeHeadword(row.headword);
    if (description || !isListedPlural || !row.lemma) return description;
    const singular = describeHeadword(row.lemma);
    return singular && describePlural(row.headword, singular);
  }

  const entriesById = new Map<string, DictionaryEntry>();
  const entriesByRow = new Map<EcdictRow, DictionaryEntry>();
  for (const row of rows.toSorted((first, second) => first.americanRank - second.americanRank)) {
    const description = britishRowSet.has(row) ? undefined : describeRow(row);
    if (!description) continue;
    const britishRow = britishRows.get(row.headword);
    const entryRows = britishRow ? [row, britishRow] : [row];
    const entry = createEntry(description, entryRows);
    // Headwords such as "no" and "no." differ only in punctuation.
    if (entriesById.has(entry.id)) entry.id += VARIANT_ID_SUFFIX;
    entriesById.set(entry.id, entry);
    for (const entryRow of entryRows) entriesByRow.set(entryRow, entry);
  }
  for (const description of ownDescriptions.values()) {
    const entry = createEntry(description, []);
    if (!entriesById.has(entry.id)) entriesById.set(entry.id, entry);
  }
  for (const entry of entriesById.values()) {
    entry.forms = entry.forms.filter((text) => {
      const form = entriesById.get(createWordId('en', text));
      // "aids" is a form of "aid", not the word "AIDS".
      return form?.headword !== text || !isIndependentForm(form, entry, ownDescriptions.has(text));
    });
  }
  return { entriesById, entriesByRow, examRows: rows.filter((row) => row.examTags.length > 0) };
}
