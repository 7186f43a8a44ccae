import { LEARNING_LANGUAGES } from '@cuebird/domain/languages';
import { GAP, lessonSchema } from '@cuebird/domain/lessons/lesson';
import { listSoundGuides } from '@cuebird/domain/sounds/soundGuide';
import { uniq } from 'es-toolkit';
import { toKatakana } from 'wanakana';
import { describe, expect, it } from 'vitest';

import { loadLessons } from '../loadLessons';

const BASIC_HIRAGANA =
  'あいうえおかきくけこさしすせそたちつてとなにぬねのはひふへほまみむめもやゆよらりるれろわをん';

const listModule = (lang, module) => loadLessons(lang).filter((lesson) => lesson.module === module);
const listExercises = (lang) => loadLessons(lang).flatMap((lesson) => lesson.exercises);

describe.each(LEARNING_LANGUAGES)('the %s lessons', (lang) => {
  it('match the API schema and have distinct ids', () => {
    const ids = loadLessons(lang).map((lesson) => lessonSchema.parse(lesson).id);

    expect(uniq(ids)).toEqual(ids);
  });

  it('each have three exercises that need no device voice', () => {
    for (const { id, exercises } of loadLessons(lang)) {
      expect(exercises.filter(({ type }) => type !== 'listen').length, id).toBeGreaterThanOrEqual(
        3,
      );
    }
  });

  it('offer no option twice in a question', () => {
    for (const { options } of listExercises(lang).filter(({ type }) =>
      ['choice', 'listen'].includes(type),
    )) {
      const texts = options.map((option) => option.text);
      expect(uniq(texts)).toEqual(texts);
    }
  });

  it('have one gap in each gap question', () => {
    for (const { prompt } of listExercises(lang).filter(({ task }) => task === 'gap')) {
      expect(prompt.text.split(GAP), prompt.text).toHaveLength(2);
    }
  });

  it('teach every sound of the guide', () => {
    expect(listModule(lang, 'pronunciation')).toHaveLength(listSoundGuides(lang).length);
  });
});

it.each([
  ['en-US', 'grammar', 18],
  ['ja', 'grammar', 8],
  ['zh', 'grammar', 8],
  ['en-US', 'phonics', 12],
])('has %s %s lessons, at least %i', (lang, module, expectedCount) => {
  expect(listModule(lang, module).length).toBeGreaterThanOrEqual(expectedCount);
});

it('orders English grammar from A1 to B2', () => {
  expect(uniq(listModule('en-GB', 'grammar').map((lesson) => lesson.level))).toEqual([
    'A1',
    'A2',
    'B1',
    'B2',
  ]);
});

it.each([
  ['en-US', [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ']],
  ['ja', [...BASIC_HIRAGANA, ...toKatakana(BASIC_HIRAGANA)]],
  ['zh', 'b p m f d t n l g k h j q x zh ch sh r z c s a o e i u ü ang iong uai üan'.split(' ')],
])('teaches the whole %s alphabet', (lang, expectedLetters) => {
  const letters = listModule(lang, 'alphabet').flatMap(({ examples }) =>
    examples.map(({ text }) => text.split(' ')[0]),
  );

  expect(letters).toEqual(expect.arrayContaining(expectedLetters));
});
