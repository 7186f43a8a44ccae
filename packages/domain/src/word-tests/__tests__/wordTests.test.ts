import { describe, expect, it } from 'vitest';

import type { Word } from '../../dictionary/word';
import type { StudyLanguage } from '../../languages';
import { getMaskedMeaning, selectDistractors } from '../distractors';
import { gradeTest, isAnswerCorrect } from '../grading';
import {
  createTestSession,
  KANA_MODIFIER_KEY,
  reduceTestSession,
  type TestAction,
} from '../testSession';
import type { Question, WordTest } from '../wordTest';

function createWord(headword: string, en = headword, fields: Partial<Word> = {}): Word {
  return {
    id: `en:${headword}`,
    headword,
    phonetic: headword,
    partOfSpeech: 'noun',
    meaning: { en },
    example: null,
    scene: null,
    ...fields,
  };
}

function createSpellingQuestion(...spellings: string[]): Question {
  return { type: 'spelling', word: createWord(spellings[0]), spellings };
}

function createTest(questions: Question[], studyLanguage: StudyLanguage = 'en'): WordTest {
  const settings = {
    range: { kind: 'notebook' as const },
    questionCount: 10,
    types: [],
    secondsPerQuestion: 5,
  };
  return { id: 'test', studyLanguage, settings, questions, answers: null };
}

function runActions(test: WordTest, actions: TestAction[]) {
  return actions.reduce(reduceTestSession, createTestSession(test));
}

const passTime = (elapsedMs: number): TestAction => ({ type: 'timePassed', elapsedMs });
const pressKeys = (keys: Iterable<string>): TestAction[] =>
  [...keys].map((key) => ({ type: 'keyPressed', key }));

describe('a timed session', () => {
  const spellingTest = createTest(
    [...'abcdefghij'].map((letter) => createSpellingQuestion(`${letter}at`)),
  );
  const listeningTest = createTest([{ type: 'listening', word: createWord('ship'), options: [] }]);

  it('advances through 10 spelling questions every 5 seconds', () => {
    const answerCounts = [49, 50, 99, 100, 499, 500].map(
      (tickCount) => runActions(spellingTest, Array(tickCount).fill(passTime(100))).answers.length,
    );

    expect(answerCounts).toEqual([0, 1, 1, 2, 9, 10]);
  });

  it('does not drift when ticks do not divide the time', () => {
    const session = runActions(spellingTest, Array(Math.ceil(50_000 / 130)).fill(passTime(130)));

    expect(session.phase.name).toBe('finished');
  });

  it('grades what is typed at the timeout', () => {
    const { answers } = runActions(spellingTest, [
      ...pressKeys('aat'),
      ...Array(10).fill(passTime(5000)),
    ]);

    expect(gradeTest(spellingTest, answers)).toMatchObject({ score: 10, correctCount: 1 });
  });

  it('does not time a listening question while its word plays', () => {
    const session = runActions(listeningTest, [passTime(60_000), { type: 'playbackEnded' }]);

    expect(session.phase).toMatchObject({ name: 'answering', remainingMs: 5000 });
  });

  it('ignores a second choice during the feedback', () => {
    const session = runActions(listeningTest, [
      { type: 'optionChosen', wordId: 'en:sheep' },
      { type: 'optionChosen', wordId: 'en:ship' },
      passTime(5000),
    ]);

    expect(session.answers).toMatchObject([{ value: 'en:sheep' }]);
  });
});

describe('spelling', () => {
  const japaneseTest = createTest([createSpellingQuestion('がっこう')], 'ja');

  it.each(['harbor', 'Harbour'])('accepts %j for a word with two spellings', (answer) => {
    expect(isAnswerCorrect('en', createSpellingQuestion('harbor', 'harbour'), answer)).toBe(true);
  });

  it('makes voiced and small kana with the modifier key', () => {
    const keys = ['か', KANA_MODIFIER_KEY, 'つ', KANA_MODIFIER_KEY, 'こ', 'う'];

    expect(runActions(japaneseTest, pressKeys(keys)).phase).toMatchObject({ draft: 'がっこう' });
  });

  it.each([
    ['gakkou', 'がっこう'],
    ['ko-hi-', 'こーひー'],
    ['hon', 'ほん'],
  ])('accepts the romaji keys %j for %s', (keys, spelling) => {
    const test = createTest([createSpellingQuestion(spelling)], 'ja');

    const session = runActions(test, [...pressKeys(keys), { type: 'draftSubmitted' }]);

    expect(session.phase).toMatchObject({ isCorrect: true });
  });
});

describe('distractors', () => {
  const listHeadwords = (word: Word, candidates: Word[]) =>
    selectDistractors(word, candidates).map(({ headword }) => headword);

  it('prefers similar words of the same part of speech', () => {
    const candidates = [
      createWord('table'),
      createWord('harden', 'harden', { partOfSpeech: 'verb' }),
      createWord('harvest'),
      createWord('labor'),
    ];

    expect(listHeadwords(createWord('harbor'), candidates)).toEqual(['harvest', 'labor', 'table']);
  });

  it('leaves out a word that the definition names', () => {
    expect(
      listHeadwords(createWord('tale', 'a story'), [createWord('story', 'an account')]),
    ).toEqual([]);
  });

  it('leaves out a word with a similar Chinese gloss', () => {
    const huge = createWord('huge', '', { meaning: { zh: '巨大的' } });
    const vast = createWord('vast', '', { meaning: { zh: '庞大的' } });

    expect(listHeadwords(huge, [vast])).toEqual([]);
  });

  it('leaves out a word whose whole gloss is the same common word', () => {
    const candidate = createWord('或者', 'or (in a statement)');

    expect(listHeadwords(createWord('还是', 'or'), [candidate])).toEqual([]);
  });

  it('leaves out a homophone', () => {
    const sea = createWord('sea', 'ocean', { phonetic: 'siː' });

    expect(listHeadwords(sea, [createWord('see', 'look', { phonetic: 'siː' })])).toEqual([]);
  });

  it('blanks the headword in its own definition', () => {
    expect(getMaskedMeaning(createWord('nourish', 'provide with nourishment'), 'en')).toBe(
      'provide with ____',
    );
  });
});
