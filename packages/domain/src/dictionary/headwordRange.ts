import { escapeRegExp } from 'es-toolkit';

/** UTF-16 offsets into a sentence. */
export interface TextRange {
  startOffset: number;
  endOffset: number;
}

function listPatterns(headword: string): string[] {
  const exactPattern = escapeRegExp(headword);
  if (/^\p{Script=Latin}/u.test(headword)) {
    const stem = exactPattern.replace(/(?<=..)[ey]$/, '');
    return [`\\b${exactPattern}(?![a-z])`, `\\b${stem}[a-z]?(s|es|ed|ing|er|est)\\b`];
  }
  // The last kana of a Japanese verb or adjective changes when it is inflected.
  return [exactPattern, exactPattern.replace(/(?<=.)\p{Script=Hiragana}$/u, '')];
}

/** Finds headword, or else a regular inflection of it, in sentence. */
export function findHeadwordRange(sentence: string, headword: string): TextRange | null {
  const match = listPatterns(headword)
    .map((pattern) => new RegExp(pattern, 'i').exec(sentence))
    .find(Boolean);
  return match ? { startOffset: match.index, endOffset: match.index + match[0].length } : null;
}
