import { combineVariants, interleaveVariants } from '../variants';
import type { TextRange, WordDraft } from '../wordDraft';
import { isHonorificPrefix, isInflecting } from './groupMorphemes';
import { pronounceKana } from './kana';
import type { Morpheme } from './morphemes';

/** One kana of a spoken form, with the range of the written reading that it stands for. */
interface SpokenKana extends TextRange {
  kana: string;
}

function listSpokenKana(morpheme: Morpheme, readingOffset: number): SpokenKana[][] {
  const range = { startOffset: readingOffset, endOffset: readingOffset + morpheme.reading.length };
  // The space keeps the vowels of て and いる from merging into a long one.
  const boundary = morpheme.partOfSpeech === '動詞/非自立' ? [{ kana: ' ', ...range }] : [];
  return morpheme.spokenForms.map((spokenForm) => [
    ...boundary,
    ...[...spokenForm].map((kana, index) =>
      spokenForm.length === morpheme.reading.length
        ? { kana, startOffset: readingOffset + index, endOffset: readingOffset + index + 1 }
        : { kana, ...range },
    ),
  ]);
}

function getBaseForm(morphemes: Morpheme[]): string | undefined {
  const stems = morphemes.filter((morpheme) => !isHonorificPrefix(morpheme));
  const head = stems.at(0);
  return head && (stems.length === 1 || isInflecting(head)) ? head.baseForm : undefined;
}

export function pronounceWord(morphemes: Morpheme[]): WordDraft {
  let reading = '';
  const parts: SpokenKana[][][] = [];
  for (const morpheme of morphemes) {
    parts.push(listSpokenKana(morpheme, reading.length));
    reading += morpheme.reading;
  }
  const variantsByForm = combineVariants(parts).map((spokenKana) =>
    pronounceKana(spokenKana.map(({ kana }) => kana).join('')).map((phonemes) =>
      phonemes.map(({ phoneme, startOffset, endOffset }) => ({
        phoneme,
        startOffset: spokenKana[startOffset].startOffset,
        endOffset: spokenKana[endOffset - 1].endOffset,
      })),
    ),
  );
  return {
    startOffset: morphemes[0].startOffset,
    endOffset: morphemes[morphemes.length - 1].endOffset,
    reading,
    baseForm: getBaseForm(morphemes),
    pronunciations: interleaveVariants(variantsByForm),
  };
}
