import type { EnglishAccent } from '@cuebird/scorer/text/english/arpabet';
import { listPronunciations } from '@cuebird/scorer/text/english/lexicon';

import type { DictionaryEntry } from '../entry';
import {
  getStressIndex,
  hasVerbEnding,
  pronounceFromDictionary,
  transcribeHeadword,
  type Phonetics,
  type Pronunciation,
  type VerbUse,
} from './pronunciation';

/** Stressed vowels that the rules may miss, as "derived vowel>British vowel". */
const REGULAR_VOWEL_CHANGES = 'AA>AO AA>OH AO>OH OH>AO OH>AA EH>AE IY>IH AE>AA'.split(' ');
/** Sounds that espeak-ng inserts wrongly, as in "drawing" and "sociable". */
const INSERTION_PATTERN = /AO\d R IH0 NG|SH (IY|IH)0 AH0 B/;

function getStressedVowel(arpabet: string): string | undefined {
  return /(\w+)1(?!.*1)/.exec(arpabet)?.[1];
}

/** Folds the consonants that regularly differ between the accents. */
function listConsonants(arpabet: string): string {
  return arpabet
    .replace(/\w+\d|\b[RWY]\b| /g, '')
    .replace(/CH|JH|NG|[SZ]H?/g, (symbol) => ({ CH: 'T', JH: 'D', NG: 'N' })[symbol] ?? 'S');
}

/** espeak-ng guesses from spelling, so it is trusted only for regular differences of accent. */
function isRegularDifference(derived: string, guessed: string): boolean {
  const [derivedVowel, guessedVowel] = [derived, guessed].map(getStressedVowel);
  return (
    getStressIndex(derived) === getStressIndex(guessed) &&
    hasVerbEnding(derived) === hasVerbEnding(guessed) &&
    INSERTION_PATTERN.test(derived) === INSERTION_PATTERN.test(guessed) &&
    listConsonants(derived) === listConsonants(guessed) &&
    (derivedVowel === guessedVowel ||
      REGULAR_VOWEL_CHANGES.includes(`${derivedVowel}>${guessedVowel}`))
  );
}

async function guessArpabet(word: string, accent: EnglishAccent): Promise<string> {
  return (await listPronunciations(word, accent))[0].join(' ');
}

async function pronounceWithEspeak(word: string, verbUse: VerbUse): Promise<Pronunciation> {
  const known = await pronounceFromDictionary(word, verbUse);
  const british = await guessArpabet(word, 'en-GB');
  if (!known) return { 'en-US': await guessArpabet(word, 'en-US'), 'en-GB': british };
  return isRegularDifference(known['en-GB'], british) ? { ...known, 'en-GB': british } : known;
}

/** Transcribes any headword, and its British form more exactly than the rules do, but slowly. */
export function transcribeWithGuesses(entry: DictionaryEntry): Promise<Phonetics> {
  return transcribeHeadword(entry, pronounceWithEspeak);
}
