import { expect, it } from 'vitest';

import { isHeteronym } from '../heteronyms';

it.each([
  ['只', 'zhī', 'zhǐ'],
  ['还', 'huán', 'hái'],
  ['地', 'dì', 'de'],
])('%s %s and %s are different words', (text, pinyin, otherPinyin) => {
  expect(isHeteronym(text, pinyin, otherPinyin)).toBe(true);
});

it.each([
  ['只', 'zhǐ', 'zhǐ'],
  ['不', 'bú', 'bù'],
  ['个', 'ge', 'gè'],
  ['一个', 'yí gè', 'yī ge'],
])('%s %s and %s are the same word', (text, pinyin, otherPinyin) => {
  expect(isHeteronym(text, pinyin, otherPinyin)).toBe(false);
});
