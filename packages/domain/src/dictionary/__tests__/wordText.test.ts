import { describe, expect, it } from 'vitest';

import { foldReading, splitGlosses } from '../searchKeys';
import { formatPhonetic, normalizeWordText, selectMeaning } from '../wordText';

describe('normalizeWordText', () => {
  it.each(['Harbour,', '“HARBOUR”', 'ｈａｒｂｏｕｒ！', ' harbour\u200b '])(
    'reads %j as "harbour"',
    (text) => {
      expect(normalizeWordText(text)).toBe('harbour');
    },
  );

  it('keeps punctuation inside a word', () => {
    expect(normalizeWordText('Don’t!')).toBe("don't");
  });

  it('keeps a final long-vowel mark', () => {
    expect(normalizeWordText('ｺｰﾋｰ。')).toBe('コーヒー');
  });
});

describe('foldReading', () => {
  it.each(['nǚ ér', 'nv3er2', 'NÜER'])('reads pinyin %j as it is typed', (text) => {
    expect(foldReading('zh', text)).toBe('nver');
  });

  it.each(['ねこ', 'ネコ', 'neko'])('reads %j as hiragana', (text) => {
    expect(foldReading('ja', text)).toBe('ねこ');
  });
});

it('splits a meaning into the glosses that a learner would search for', () => {
  expect(splitGlosses({ en: 'to eat; to have (a meal)', zh: '好吃的；吃' })).toEqual([
    'eat',
    'have',
    '好吃',
    '吃',
  ]);
});

it('omits a reading that repeats the headword', () => {
  expect(formatPhonetic({ id: 'ja:はい', headword: 'はい', phonetic: 'はい' })).toBe('');
});

it('falls back to the English meaning of a Mandarin word in the Chinese interface', () => {
  expect(selectMeaning({ en: 'tea' }, 'zh')).toBe('tea');
});
