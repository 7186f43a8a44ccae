import type { LearningLanguage } from '@cuebird/domain/languages';
import { PHONEMES } from '@cuebird/domain/sounds/inventories';
import type { PreparedText } from '../preparedText';
import { getMatchRange } from '../wordDraft';
import { parseSymbol, spellPhonemes } from './arpabet';

/** A whitespace-separated token without the punctuation around it. */
const WORD_PATTERN = /[\p{L}\p{N}](?:\S*[\p{L}\p{N}])?/gu;

/** Prepares text with the given ARPAbet for each word in place of the dictionary's. */
export function prepareArpabetText(
  text: string,
  lang: LearningLanguage,
  phonemes: string[][],
): PreparedText {
  const matches = [...text.matchAll(WORD_PATTERN)];
  if (matches.length !== phonemes.length) {
    throw new RangeError(`text has ${matches.length} words, but phonemes has ${phonemes.length}`);
  }
  const words = matches.map((match, index) => {
    const symbols = phonemes[index];
    const isArpabet = symbols.every((symbol) => PHONEMES.en.includes(parseSymbol(symbol).phoneme));
    if (symbols.length === 0 || !isArpabet) {
      throw new RangeError(`phonemes of "${match[0]}" must be ARPAbet, got "${symbols.join(' ')}"`);
    }
    const range = getMatchRange(match);
    return {
      text: match[0],
      ...range,
      reading: null,
      baseForm: match[0],
      endsPhrase: index === matches.length - 1 || /[.,;:!?]/.test(text[range.endOffset]),
      // Without soundId, the scores name exactly the phonemes that the caller gave.
      pronunciations: [spellPhonemes(match[0], symbols).map(({ soundId, ...phoneme }) => phoneme)],
    };
  });
  return { lang, text, words };
}
