import { intersection, sortBy } from 'es-toolkit';

import { splitGlosses } from '../dictionary/searchKeys';
import type { WordSummary } from '../dictionary/word';
import { selectMeaning } from '../dictionary/wordText';
import type { InterfaceLanguage } from '../languages';

const DISTRACTOR_COUNT = 3;
const STEM_LENGTH = 5;
const SAME_PART_OF_SPEECH_WEIGHT = 10;
/** Terms that occur in so many meanings that sharing one says nothing. */
const COMMON_TERMS = new Set([
  ...'a an the of to or and in on for with by as at is that somet someo used'.split(' '),
  ...'的地使子',
]);

function extractTerms({ headword, meaning }: WordSummary): string[] {
  const text = `${headword} ${meaning.en ?? ''} ${meaning.zh ?? ''}`.toLowerCase();
  const terms = text.match(/[a-z]+|\p{Script=Han}/gu) ?? [];
  return terms
    .map((term) => term.replace(/(?<=...)s$/, '').slice(0, STEM_LENGTH))
    .filter((term) => !COMMON_TERMS.has(term));
}

/** Deliberately strict: any shared gloss, word or Chinese character may mean that both are right. */
function couldBothBeRight(first: WordSummary, second: WordSummary): boolean {
  const isHomophone = first.phonetic !== '' && first.phonetic === second.phonetic;
  return (
    first.id === second.id ||
    isHomophone ||
    intersection(splitGlosses(first.meaning), splitGlosses(second.meaning)).length > 0 ||
    intersection(extractTerms(first), extractTerms(second)).length > 0
  );
}

function countSharedLetters(first: string, second: string): number {
  const maxCount = Math.min(first.length, second.length);
  let prefixLength = 0;
  while (prefixLength < maxCount && first[prefixLength] === second[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (suffixLength < maxCount && first.at(-1 - suffixLength) === second.at(-1 - suffixLength)) {
    suffixLength++;
  }
  return prefixLength + suffixLength;
}

function ratePlausibility(word: WordSummary, candidate: WordSummary): number {
  return (
    (word.partOfSpeech === candidate.partOfSpeech ? SAME_PART_OF_SPEECH_WEIGHT : 0) +
    countSharedLetters(word.headword, candidate.headword) +
    countSharedLetters(word.phonetic, candidate.phonetic) -
    Math.abs(word.phonetic.length - candidate.phonetic.length) / 2
  );
}

/**
 * Returns up to three wrong options from candidates: words of the same part of speech that look
 * and sound most like word, and whose meanings overlap neither its meaning nor each other's.
 */
export function selectDistractors(word: WordSummary, candidates: WordSummary[]): WordSummary[] {
  const ratedCandidates = candidates.map((candidate) => ({
    candidate,
    implausibility: -ratePlausibility(word, candidate),
  }));
  const options = [word];
  for (const { candidate } of sortBy(ratedCandidates, ['implausibility'])) {
    if (options.length > DISTRACTOR_COUNT) break;
    if (!options.some((option) => couldBothBeRight(option, candidate))) options.push(candidate);
  }
  return options.slice(1);
}

/** Returns the meaning for a question, in which words that give the headword away are blanked. */
export function getMaskedMeaning(word: WordSummary, interfaceLanguage: InterfaceLanguage): string {
  const stem = word.headword.toLowerCase().slice(0, STEM_LENGTH);
  const revealsHeadword = (term: string): boolean =>
    stem.length < 4 ? term === stem || term === `${stem}s` : term.startsWith(stem);
  return selectMeaning(word.meaning, interfaceLanguage).replace(/[a-z]+/gi, (term) =>
    revealsHeadword(term.toLowerCase()) ? '____' : term,
  );
}
