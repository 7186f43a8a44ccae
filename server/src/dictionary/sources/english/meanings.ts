import { partOfSpeechSchema } from '@cuebird/domain/dictionary/word';
import { pick } from 'es-toolkit';
import { z } from 'zod';

import { readContentTable } from '../contentFiles';
import type { DictionaryEntry } from '../entry';
import { parseGlossGroups } from './chineseGlosses';
import type { EcdictRow } from './ecdict';
import { selectSenses, type SelectedSense } from './senseSelection';
import { hasOffensiveUse, isSensitive, selectExample } from './senseText';
import type { WordNet } from './wordNet';

export type Description = Pick<
  DictionaryEntry,
  'headword' | 'partOfSpeech' | 'meaning' | 'secondSense' | 'example'
>;

const ownEntrySchema = z.object({
  headword: z.string().min(1),
  partOfSpeech: partOfSpeechSchema,
  en: z.string().min(1),
  zh: z.string().min(1),
  example: z.string(),
});

/** Comparing senses with glosses is the slowest step of an import, so rare words skip it. */
const MAX_COMPARED_RANK = 12_000;
const MIN_SECOND_SENSE_TAG_COUNT = 3;

/** Returns our own entries by lower-case headword. A repeated headword gives a second sense. */
export async function loadOwnDescriptions(
  ...relativePaths: string[]
): Promise<Map<string, Description>> {
  const descriptions = new Map<string, Description>();
  for (const relativePath of relativePaths) {
    for (const { en, zh, example, ...row } of await readContentTable(
      relativePath,
      ownEntrySchema,
    )) {
      const key = row.headword.toLowerCase();
      const sense = { partOfSpeech: row.partOfSpeech, meaning: { en, zh } };
      const first = descriptions.get(key);
      const ownExample = example ? { text: example, translations: {} } : undefined;
      descriptions.set(
        key,
        first ? { ...first, secondSense: sense } : { ...row, ...sense, example: ownExample },
      );
    }
  }
  return descriptions;
}

/** ECDICT has one row for "core" and "CORE", under either spelling; WordNet knows the capitals. */
function correctCapitals(headword: string, { source }: SelectedSense): string {
  if (source.synonyms.includes(headword)) return headword;
  return source.synonyms.find((word) => word.toLowerCase() === headword.toLowerCase()) ?? headword;
}

/** Returns the meaning on which WordNet and ECDICT agree, or undefined when they share none. */
export function describeFromDictionaries(
  row: EcdictRow,
  wordNet: WordNet,
): Description | undefined {
  const senses = wordNet.listSenses(row.headword);
  if (row.examTags.length === 0 && hasOffensiveUse(row.headword, senses)) return undefined;
  const [first, ...others] = selectSenses(row.headword, senses, parseGlossGroups(row.translation), {
    comparesGlosses: row.examTags.length > 0 || row.americanRank <= MAX_COMPARED_RANK,
  });
  if (!first) return undefined;
  const second = others.find(
    (sense) =>
      sense.partOfSpeech !== first.partOfSpeech &&
      !isSensitive(sense.source) &&
      sense.tagCount >= MIN_SECOND_SENSE_TAG_COUNT,
  );
  const example = selectExample(first.source, [row.headword, ...row.inflections]);
  return {
    headword: correctCapitals(row.headword, first),
    partOfSpeech: first.partOfSpeech,
    meaning: first.meaning,
    secondSense: second && pick(second, ['partOfSpeech', 'meaning']),
    example: example ? { text: example, translations: {} } : undefined,
  };
}

/** Some exam lists include plurals, such as "accidents", which no dictionary defines. */
export function describePlural(headword: string, singular: Description): Description {
  const noun = [singular, singular.secondSense].find((sense) => sense?.partOfSpeech === 'noun');
  if (!noun) return { ...pick(singular, ['partOfSpeech', 'meaning']), headword };
  return {
    headword: headword.toLowerCase(),
    partOfSpeech: 'noun',
    meaning: { en: `(plural) ${noun.meaning.en}`, zh: `${noun.meaning.zh}（复数）` },
  };
}
