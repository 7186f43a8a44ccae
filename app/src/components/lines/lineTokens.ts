import type { LineWord } from '@cuebird/domain/clips/clip';

export type WordSpan = Pick<LineWord, 'text' | 'startOffset' | 'endOffset' | 'reading'>;

/** A word with the punctuation that must stay beside it when the line wraps. */
export interface LineToken<Word> {
  word: Word;
  prefix: string;
  suffix: string;
}

// What follows the last space, or an opening bracket or quote, belongs to the next word.
const NEXT_WORD_PREFIX_PATTERN = /(?<=\s)\S+$|[\p{Ps}\p{Pi}]+$/u;

export function splitIntoTokens<Word extends WordSpan>(
  text: string,
  words: Word[],
): LineToken<Word>[] {
  let prefix = text.slice(0, words[0]?.startOffset);
  return words.map((word, index) => {
    const nextWord = words.at(index + 1);
    const gap = text.slice(word.endOffset, nextWord?.startOffset);
    const nextPrefix = (nextWord && gap.match(NEXT_WORD_PREFIX_PATTERN)?.[0]) ?? '';
    const token = { word, prefix, suffix: gap.slice(0, gap.length - nextPrefix.length) };
    prefix = nextPrefix;
    return token;
  });
}
