import type { EnglishAccent } from '@cuebird/scorer/text/english/arpabet';
import { convertToBritish } from '@cuebird/scorer/text/english/britishRules';
import { isInDictionary, listPronunciations } from '@cuebird/scorer/text/english/lexicon';
import { maxBy, minBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import { readContentTable } from '../contentFiles';
import type { DictionaryEntry } from '../entry';
import { convertToIpa } from './ipa';

export const GENERATED_PHONETICS_PATH = 'english/generated-phonetics.tsv';
const OWN_PHONETICS_PATH = 'english/phonetics.tsv';
const PREFIXED_WORD_PATTERN = /^u[np](?!less$|til$|on$)/;

const phoneticsRowSchema = z.object({
  headword: z.string(),
  american: z.string(),
  british: z.string(),
});
export type Phonetics = Omit<z.infer<typeof phoneticsRowSchema>, 'headword'>;

/** The ARPAbet of one word in each accent. */
export type Pronunciation = Record<EnglishAccent, string>;
/** How an entry uses a word that can be a verb; null when the word is never one. */
export type VerbUse = 'verb' | 'nonVerb' | null;
type Pronouncer = (word: string, verbUse: VerbUse) => Promise<Pronunciation | undefined>;

function getVerbUse({ partOfSpeech, forms }: DictionaryEntry): VerbUse {
  if (partOfSpeech === 'verb') return 'verb';
  return forms.some((form) => /(ed|ing)$/.test(form)) ? 'nonVerb' : null;
}

export function getStressIndex(arpabet: string): number {
  return arpabet.replace(/\D/g, '').lastIndexOf('1');
}

/** The verb "separate" ends in /eɪt/, and the adjective in /ət/. */
export function hasVerbEnding(arpabet: string): boolean {
  return /EY\d T$/.test(arpabet);
}

/** A verb takes the later stress, as in "record", and the full vowel of -ate. */
function selectVariant(variants: string[], verbUse: VerbUse): string {
  const isVerb = verbUse === 'verb';
  const selectedVariant =
    verbUse && uniq(variants.map(getStressIndex)).length > 1
      ? (isVerb ? maxBy : minBy)(variants, getStressIndex)
      : variants.find((variant) => hasVerbEnding(variant) === isVerb);
  return selectedVariant ?? variants[0];
}

/** Looks word up in CMUdict and derives the British pronunciation by rule. */
export const pronounceFromDictionary: Pronouncer = async (word, verbUse) => {
  if (!isInDictionary(word)) return undefined;
  const allVariants = (await listPronunciations(word, 'en-US')).map((symbols) => symbols.join(' '));
  const stressedVariants = allVariants.filter((variant) => variant.includes('1'));
  const variants = stressedVariants.length > 0 ? stressedVariants : allVariants;
  const american = selectVariant(variants, verbUse);
  return { 'en-US': american, 'en-GB': convertToBritish(word.toLowerCase(), american) };
};

/** Returns the IPA of a headword in each accent; empty when pronounce lacks one of its words. */
export async function transcribeHeadword(
  entry: DictionaryEntry,
  pronounce: Pronouncer,
): Promise<Phonetics> {
  const pronunciations: Pronunciation[] = [];
  for (const word of entry.headword.split(/[ -]/)) {
    const pronunciation = await pronounce(word, getVerbUse(entry));
    if (!pronunciation) return { american: '', british: '' };
    pronunciations.push(pronunciation);
  }
  const formatAccent = (accent: EnglishAccent): string =>
    pronunciations.map((pronunciation) => convertToIpa(pronunciation[accent], accent)).join(' ');
  return { american: formatAccent('en-US'), british: formatAccent('en-GB') };
}

/** CMUdict has one symbol for /ə/ and for the unstressed /ʌ/ of "un-" and "up-". */
function restorePrefixVowel(headword: string, ipa: string): string {
  return PREFIXED_WORD_PATTERN.test(headword) ? ipa.replace(/^ə(ˈ?)(.)/, 'ʌ$2$1') : ipa;
}

/** Sets the phonetics of entries from our own file, else the generated one, else CMUdict. */
export async function addPhonetics(entries: DictionaryEntry[]): Promise<void> {
  const storedRows = [
    ...(await readContentTable(GENERATED_PHONETICS_PATH, phoneticsRowSchema)),
    ...(await readContentTable(OWN_PHONETICS_PATH, phoneticsRowSchema)),
  ];
  const storedByHeadword = new Map(storedRows.map((row) => [row.headword, row]));
  for (const entry of entries) {
    const { american, british } =
      storedByHeadword.get(entry.headword) ??
      (await transcribeHeadword(entry, pronounceFromDictionary));
    entry.phonetic = restorePrefixVowel(entry.headword, american);
    entry.britishPhonetic =
      british === american ? undefined : restorePrefixVowel(entry.headword, british);
  }
}
