import { expect, it } from 'vitest';

import { listPossibleBaseForms } from '../japaneseInflections';

it.each([
  ['食べました', '食べる'],
  ['食べさせられませんでした', '食べる'],
  ['書かなかった', '書く'],
  ['読んでいます', '読む'],
  ['泳ぎたくない', '泳ぐ'],
  ['待ってください', '待つ'],
  ['話せます', '話す'],
  ['帰ろう', '帰る'],
  ['行った', '行く'],
  ['来なければ', '来る'],
  ['こない', 'くる'],
  ['勉強しました', '勉強'],
  ['高かったです', '高い'],
  ['静かでした', '静か'],
])('reduces %s to %s', (text, baseForm) => {
  expect(listPossibleBaseForms(text)).toContain(baseForm);
});

it('finds no base form for a noun', () => {
  expect(listPossibleBaseForms('学校')).toEqual([]);
});
