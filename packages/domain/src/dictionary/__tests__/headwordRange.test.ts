import { expect, it } from 'vitest';

import { findHeadwordRange } from '../headwordRange';

it.each([
  ['sail', 'They sailed home.', 'sailed'],
  ['bake', 'She is baking.', 'baking'],
  ['carry', 'He carried it.', 'carried'],
  ['hop', 'It hopped away.', 'hopped'],
  ['食べる', 'パンを食べます。', '食べ'],
  ['学生', '我是学生。', '学生'],
])('finds %s in %j', (headword, sentence, expected) => {
  const range = findHeadwordRange(sentence, headword);

  expect(sentence.slice(range?.startOffset, range?.endOffset)).toBe(expected);
});

it('skips a match inside another word', () => {
  expect(findHeadwordRange('Then he left.', 'he')).toEqual({ startOffset: 5, endOffset: 7 });
});

it('finds no irregular form', () => {
  expect(findHeadwordRange('She went home.', 'go')).toBeNull();
});
