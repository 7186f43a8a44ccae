import { dictionary } from 'cmu-pronouncing-dictionary';
import { deburr } from 'es-toolkit';
import type { EnglishAccent } from './arpabet';
import { convertToBritish, tenseHappyVowel } from './britishRules';
import { transcribeWithEspeak } from './espeak';

/** Forms of function words in connected speech, beyond those that CMUdict lists. */
const WEAK_FORMS = new Map(
  Object.entries({
    am: ['AH0 M'],
    and: ['AH0 N', 'AE1 N'],
    as: ['AH0 Z'],
    at: ['AH0 T'],
    but: ['B AH0 T'],
    could: ['K AH0 D'],
    do: ['D AH0'],
    "don't": ['D OW1 N'],
    from: ['F ER0 M'],
    had: ['HH AH0 D', 'AH0 D'],
    has: ['AH0 Z'],
    have: ['HH AH0 V', 'AH0 V'],
    he: ['IY0'],
    her: ['HH ER0', 'ER0'],
    him: ['IH0 M'],
    his: ['IH0 Z'],
    just: ['JH AH0 S'],
    must: ['M AH0 S'],
    of: ['AH0 V', 'AH0'],
    shall: ['SH AH0 L'],
    should: ['SH AH0 D'],
    there: ['DH ER0'],
    were: ['W ER0'],
    would: ['W AH0 D'],
    you: ['Y AH0'],
    "you're": ['Y ER0', 'Y AO1 R'],
    your: ['Y ER0'],
  }),
);

function getDictionaryKey(word: string): string {
  return deburr(word).toLowerCase();
}

export function isInDictionary(word: string): boolean {
  return Object.hasOwn(dictionary, getDictionaryKey(word));
}

/** CMUdict lists variants as "word(2)", "word(3)", and ends some entries with a # comment. */
function listDictionaryEntries(key: string): string[] {
  const entries: string[] = [];
  for (let entryKey = key; Object.hasOwn(dictionary, entryKey);) {
    entries.push(dictionary[entryKey].split(' #')[0]);
    entryKey = `${key}(${entries.length + 1})`;
  }
  return entries;
}

/** Lists the words that a stretched spelling such as "sooo" or "goood" can stand for. */
function listUnstretchedWords(key: string): string[] {
  if (isInDictionary(key)) return [];
  return ['$1', '$1$1']
    .map((run) => key.replace(/(.)\1{2,}/g, run))
    .filter((word) => word.length > 1 && isInDictionary(word));
}

function convertToAccent(key: string, entries: string[], accent: EnglishAccent): string[] {
  return accent === 'en-GB' ? entries.map((entry) => convertToBritish(key, entry)) : entries;
}

function splitSymbols(entries: string[]): string[][] {
  return entries.filter((entry) => entry !== '').map((entry) => entry.split(' '));
}

/** Returns the ARPAbet symbols of each way to say word on its own, preferred first. */
export async function listPronunciations(word: string, accent: EnglishAccent): Promise<string[][]> {
  const key = getDictionaryKey(word);
  const plainWords = listUnstretchedWords(key);
  if (plainWords.length > 0) {
    return (await Promise.all(plainWords.map((plain) => listPronunciations(plain, accent)))).flat();
  }

  const entries = convertToAccent(key, listDictionaryEntries(key), accent);
  if (accent === 'en-US' && entries.length > 0) return splitSymbols(entries);
  // Capitals tell espeak-ng that an unknown word may be initials.
  const transcription = await transcribeWithEspeak(entries.length > 0 ? key : deburr(word), accent);
  if (accent === 'en-US') return splitSymbols([transcription]);
  // On its own, espeak-ng reads the article as the name of the letter.
  return splitSymbols(key === 'a' ? entries : [tenseHappyVowel(key, transcription), ...entries]);
}

/** Returns the ARPAbet symbols of each reduced form that word may take within a sentence. */
export function listWeakForms(word: string, accent: EnglishAccent): string[][] {
  const key = getDictionaryKey(word);
  return splitSymbols(convertToAccent(key, WEAK_FORMS.get(key) ?? [], accent));
}

/** Returns the ARPAbet symbols of the name of a letter from A to Z. */
export function pronounceLetter(letter: string, accent: EnglishAccent): string[] {
  const key = getDictionaryKey(letter);
  if (key === 'z' && accent === 'en-GB') return ['Z', 'EH1', 'D'];
  return key === 'a' ? ['EY1'] : dictionary[key].split(' ');
}
