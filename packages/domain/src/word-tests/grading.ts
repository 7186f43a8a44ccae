import { deburr } from 'es-toolkit';

import { foldReading } from '../dictionary/searchKeys';
import type { StudyLanguage } from '../languages';
import type { Answer, Question, WordTest } from './wordTest';

export interface Miss {
  question: Question;
  answer: Answer;
}

export interface TestResult {
  score: number;
  correctCount: number;
  misses: Miss[];
}

/** Returns text as the spelling keyboard types it: letters, hiragana or pinyin, and nothing else. */
export function foldSpelling(studyLanguage: StudyLanguage, text: string): string {
  const reading = foldReading(studyLanguage, text);
  return studyLanguage === 'ja'
    ? reading.replace(/[^\p{L}]/gu, '')
    : deburr(reading).replace(/[^a-z]/g, '');
}

export function isAnswerCorrect(
  studyLanguage: StudyLanguage,
  question: Question,
  value: string,
): boolean {
  if (question.type !== 'spelling') return value === question.word.id;
  return question.spellings.includes(foldSpelling(studyLanguage, value));
}

export function gradeTest(
  { studyLanguage, questions }: Pick<WordTest, 'studyLanguage' | 'questions'>,
  answers: Answer[],
): TestResult {
  const misses = questions
    .map((question, index) => ({ question, answer: answers[index] }))
    .filter(({ question, answer }) => !isAnswerCorrect(studyLanguage, question, answer.value));
  const correctCount = questions.length - misses.length;
  return { score: Math.round((100 * correctCount) / questions.length), correctCount, misses };
}
