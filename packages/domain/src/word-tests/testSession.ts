import { toHiragana } from 'wanakana';

import type { StudyLanguage } from '../languages';
import { foldSpelling, isAnswerCorrect } from './grading';
import { MAX_ANSWER_LENGTH, type Answer, type WordTest } from './wordTest';

const CORRECT_FEEDBACK_MS = 600;
const WRONG_FEEDBACK_MS = 1600;

/** The modifier key of a kana keyboard steps through each of these groups. */
const KANA_CYCLES =
  'あぁ いぃ うぅゔ えぇ おぉ かが きぎ くぐ けげ こご さざ しじ すず せぜ そぞ ただ ちぢ つっづ てで とど はばぱ ひびぴ ふぶぷ へべぺ ほぼぽ やゃ ゆゅ よょ'.split(
    ' ',
  );

export type TestPhase =
  /** A listening question's word is playing, and its timer has not started. */
  | { name: 'playing' }
  | { name: 'answering'; remainingMs: number; draft: string }
  | { name: 'feedback'; remainingMs: number; answer: Answer; isCorrect: boolean }
  | { name: 'finished' };

export interface TestSession {
  test: WordTest;
  /** The current question is the first one without an answer. */
  answers: Answer[];
  phase: TestPhase;
}

export type TestAction =
  | { type: 'playbackEnded' }
  | { type: 'timePassed'; elapsedMs: number }
  | { type: 'optionChosen'; wordId: string }
  | { type: 'keyPressed'; key: string }
  | { type: 'draftChanged'; draft: string }
  | { type: 'draftSubmitted' };

export const BACKSPACE_KEY = 'backspace';
export const KANA_MODIFIER_KEY = 'kanaModifier';

export function getQuestionDurationMs(test: WordTest): number {
  return test.settings.secondsPerQuestion * 1000;
}

function startAnswering(test: WordTest, elapsedMs = 0): TestPhase {
  return { name: 'answering', remainingMs: getQuestionDurationMs(test) - elapsedMs, draft: '' };
}

/** Returns the session at the question after answers, of which elapsedMs has already passed. */
export function createTestSession(
  test: WordTest,
  answers: Answer[] = [],
  elapsedMs = 0,
): TestSession {
  const question = test.questions.at(answers.length);
  if (!question) return { test, answers, phase: { name: 'finished' } };
  if (question.type === 'listening') return { test, answers, phase: { name: 'playing' } };
  return { test, answers, phase: startAnswering(test, elapsedMs) };
}

function applyKey(draft: string, key: string): string {
  if (key === BACKSPACE_KEY) return draft.slice(0, -1);
  if (key !== KANA_MODIFIER_KEY) return draft + key;
  return draft.replace(/.$/, (kana) => {
    const cycle = KANA_CYCLES.find((group) => group.includes(kana)) ?? kana;
    return cycle[(cycle.indexOf(kana) + 1) % cycle.length];
  });
}

/** Romaji from a hardware keyboard becomes kana as it is typed. */
function cleanDraft(studyLanguage: StudyLanguage, draft: string): string {
  const cleanedDraft =
    studyLanguage === 'ja'
      ? toHiragana(draft, { IMEMode: true, convertLongVowelMark: false }).replace(/\P{L}/gu, '')
      : foldSpelling(studyLanguage, draft);
  return cleanedDraft.slice(0, MAX_ANSWER_LENGTH);
}

function passTime(session: TestSession, elapsedMs: number): TestSession {
  const { test, answers, phase } = session;
  if (phase.name !== 'answering' && phase.name !== 'feedback') return session;
  const remainingMs = phase.remainingMs - elapsedMs;
  if (remainingMs > 0) return { ...session, phase: { ...phase, remainingMs } };
  // At the timeout, what is typed is graded and the next question follows at once.
  const answer =
    phase.name === 'feedback'
      ? phase.answer
      : { value: phase.draft, durationMs: getQuestionDurationMs(test) };
  return createTestSession(test, [...answers, answer], -remainingMs);
}

export function reduceTestSession(session: TestSession, action: TestAction): TestSession {
  const { test, answers, phase } = session;
  if (action.type === 'timePassed') return passTime(session, action.elapsedMs);
  if (action.type === 'playbackEnded') {
    return phase.name === 'playing' ? { ...session, phase: startAnswering(test) } : session;
  }
  if (phase.name === 'feedback' || phase.name === 'finished') return session;

  const { remainingMs, draft } =
    phase.name === 'playing' ? { remainingMs: getQuestionDurationMs(test), draft: '' } : phase;
  if (action.type === 'keyPressed' || action.type === 'draftChanged') {
    const typedText = action.type === 'keyPressed' ? applyKey(draft, action.key) : action.draft;
    const nextDraft = cleanDraft(test.studyLanguage, typedText);
    return { ...session, phase: { name: 'answering', remainingMs, draft: nextDraft } };
  }

  const value = action.type === 'optionChosen' ? action.wordId : draft;
  const isCorrect = isAnswerCorrect(test.studyLanguage, test.questions[answers.length], value);
  return {
    ...session,
    phase: {
      name: 'feedback',
      remainingMs: isCorrect ? CORRECT_FEEDBACK_MS : WRONG_FEEDBACK_MS,
      answer: { value, durationMs: Math.round(getQuestionDurationMs(test) - remainingMs) },
      isCorrect,
    },
  };
}
