import type { TextRange } from './wordDraft';

interface NormalizedText {
  text: string;
  /** Converts a non-empty range of the normalized text to the range of the source text. */
  getSourceRange(range: TextRange): TextRange;
}

/** A character with its combining marks. U+FF9E and U+FF9F are half-width voicing marks. */
const CLUSTER_PATTERN = /[^][\p{M}\uFF9E\uFF9F]*/gu;
/** U+20E3 makes a keycap emoji of a digit. */
const EMOJI_PATTERN = /\p{Extended_Pictographic}|\u20E3/u;
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

function normalizeCluster(cluster: string): string {
  // NFKC would turn some emoji into letters, such as ™ into TM.
  if (EMOJI_PATTERN.test(cluster)) return ' ';
  return cluster
    .replace(/[‘’ʼ´`′]/, "'")
    .replace(/[‐‑]/, '-')
    .replace(INVISIBLE_PATTERN, '')
    .normalize('NFKC');
}

/** Folds width variants, decomposed marks and curly apostrophes, and removes emoji. */
export function normalizeText(sourceText: string): NormalizedText {
  let text = '';
  const sourceRanges: TextRange[] = [];
  for (const { 0: cluster, index } of sourceText.matchAll(CLUSTER_PATTERN)) {
    text += normalizeCluster(cluster);
    while (sourceRanges.length < text.length) {
      sourceRanges.push({ startOffset: index, endOffset: index + cluster.length });
    }
  }
  return {
    text,
    getSourceRange: ({ startOffset, endOffset }) => ({
      startOffset: sourceRanges[startOffset].startOffset,
      endOffset: sourceRanges[endOffset - 1].endOffset,
    }),
  };
}
