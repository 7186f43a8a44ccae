import { uniqBy } from 'es-toolkit';
import type { ExpectedPhoneme } from '../preparedText';
import { combineVariants, interleaveVariants } from '../variants';
import { getMatchRange, removeOverlaps, type TextRange, type WordDraft } from '../wordDraft';
import { parseSymbol, spellPhonemes, type EnglishAccent } from './arpabet';
import { NUMERAL_SOURCE, spellNumeral } from './englishNumbers';
import { isInDictionary, listPronunciations, listWeakForms, pronounceLetter } from './lexicon';

const WORD_SOURCE = String.raw`\p{Script=Latin}+(?:'\p{Script=Latin}+)*`;
const INITIALS_SOURCE = String.raw`[a-z](?:\.[a-z]\b)+\.?`;
const TITLE_SOURCE = String.raw`(?:mrs?|ms|dr|st|mt|prof|vs)\.(?= )`;
const TOKEN_PATTERN = new RegExp(
  [NUMERAL_SOURCE, INITIALS_SOURCE, TITLE_SOURCE, WORD_SOURCE, '[&+=@]|#(?=\\d)'].join('|'),
  'giu',
);
/** Hyphenated words and words with an outer apostrophe, such as "e-mail", "'em" and "goin'". */
const COMPOUND_PATTERN =
  /(?<![\p{L}'-])(?:[a-z]+(?:-[a-z]+)+|'(?:em|til|cause|bout)|[a-z]+in')(?![\p{L}'-])/giu;

/** A longer run of letters or digits is not speech. */
const MAX_WORD_LENGTH = 60;

const SPOKEN_FORMS = new Map(
  Object.entries({
    '&': ['and'],
    '+': ['plus'],
    '=': ['equals'],
    '@': ['at'],
    '#': ['number'],
    dr: ['doctor', 'drive'],
    st: ['saint', 'street'],
    mt: ['mount'],
    prof: ['professor'],
    vs: ['versus'],
    km: ['kilometers', 'kilometer'],
    cm: ['centimeters', 'centimeter'],
    kg: ['kilograms', 'kilogram', 'kilos'],
    ml: ['milliliters'],
    lb: ['pounds', 'pound'],
    ft: ['feet', 'foot'],
    mph: ['miles per hour', 'miles an hour'],
  }),
);

interface Token {
  text: string;
  textBefore: string;
  textAfter: string;
  isAlone: boolean;
}

async function pronouncePhrases(phrases: string[], accent: EnglishAccent): Promise<string[][]> {
  const variantsByPhrase = await Promise.all(
    phrases.map(async (phrase) => {
      const words = phrase.split(/[ -]+/);
      const parts = await Promise.all(words.map((word) => listPronunciations(word, accent)));
      return combineVariants(parts.map((variants) => uniqBy(variants, String)));
    }),
  );
  return interleaveVariants(variantsByPhrase);
}

function pronounceInitials(text: string, accent: EnglishAccent): ExpectedPhoneme[] {
  return [...text.matchAll(/[a-z]/gi)].flatMap((match) =>
    pronounceLetter(match[0], accent).map((symbol) => ({
      ...parseSymbol(symbol),
      ...getMatchRange(match),
    })),
  );
}

async function pronounceToken(token: Token, accent: EnglishAccent): Promise<ExpectedPhoneme[][]> {
  const word = token.text.replace(/\.$/, '');
  const phrases = /\d/.test(word)
    ? spellNumeral(word, accent)
    : SPOKEN_FORMS.get(word.toLowerCase());
  if (phrases) {
    return (await pronouncePhrases(phrases, accent)).map((symbols) =>
      symbols.map((symbol) => ({ ...parseSymbol(symbol), startOffset: 0, endOffset: word.length })),
    );
  }
  const isLetterAfterDigit = /^([ap]m|A)$/i.test(word) && /\d ?$/.test(token.textBefore);
  if (word.includes('.') || (isLetterAfterDigit && word !== 'a')) {
    return [pronounceInitials(word, accent)];
  }

  const variants = await listPronunciations(word, accent);
  if (!token.isAlone) variants.push(...listWeakForms(word, accent));
  const hasLinkingR =
    accent === 'en-GB' && /re?$/i.test(word) && /^ [aeiou]/i.test(token.textAfter);
  if (hasLinkingR) variants.push(...variants.map((symbols) => [...symbols, 'R']));
  return variants.map((symbols) => spellPhonemes(word, symbols));
}

/**
 * Accepts AA for AO where native speakers use it: British /ɒ/ lies between the two, and many
 * Americans say "caught" like "cot".
 */
function addOpenVowelVariant(
  phonemes: ExpectedPhoneme[],
  accent: EnglishAccent,
): ExpectedPhoneme[][] {
  const variant = phonemes.map((sound, index) => {
    const canOpen =
      accent === 'en-GB'
        ? sound.soundId === 'OH'
        : sound.phoneme === 'AO' && phonemes[index + 1]?.phoneme !== 'R';
    return canOpen ? { ...sound, phoneme: 'AA' } : sound;
  });
  return [phonemes, variant];
}

function findTokenRanges(text: string): TextRange[] {
  const compounds = [...text.matchAll(COMPOUND_PATTERN)].filter(([word]) => isInDictionary(word));
  return removeOverlaps([...compounds, ...text.matchAll(TOKEN_PATTERN)].map(getMatchRange));
}

export function draftEnglishWords(text: string, accent: EnglishAccent): Promise<WordDraft[]> {
  const ranges = findTokenRanges(text).filter(
    (range) => range.endOffset - range.startOffset <= MAX_WORD_LENGTH,
  );
  return Promise.all(
    ranges.map(async (range) => {
      const token = {
        text: text.slice(range.startOffset, range.endOffset),
        textBefore: text.slice(0, range.startOffset),
        textAfter: text.slice(range.endOffset),
        isAlone: ranges.length === 1,
      };
      const pronunciations = (await pronounceToken(token, accent)).flatMap((phonemes) =>
        addOpenVowelVariant(phonemes, accent),
      );
      return { ...range, reading: null, pronunciations };
    }),
  );
}
