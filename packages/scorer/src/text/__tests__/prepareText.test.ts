import { getStudyLanguage, LEARNING_LANGUAGES } from '@cuebird/domain/languages';
import { PHONEMES } from '@cuebird/domain/sounds/inventories';
import { listSoundGuides } from '@cuebird/domain/sounds/soundGuide';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { listWords } from './textQueries';

const FRAGMENTS = [
  ..."think constructor O’Neil NHS é ß 'em U.S. ma3 nǐ r5 0 7 12:30 1,000 3.5 st $ ¥ % ° ½ & #".split(
    ' ',
  ),
  ...'食べ ました っ ー ゃ ぁ は お ヴァ ｶﾞ 々 三 十 何 本 日 つ 一 不 儿 得 嗯 𠮷 〇'.split(' '),
  ...[' ', '\n', '。', '、', '-', "'", '.', '😀', '\u200D', '\u0301', '\0', 'я', '9'.repeat(30)],
];
const lineArbitrary = fc
  .array(
    fc.oneof(
      { arbitrary: fc.constantFrom(...FRAGMENTS), weight: 9 },
      fc.string({ unit: 'binary', maxLength: 2 }),
    ),
  )
  .map((fragments) => fragments.join(''));

describe.each(LEARNING_LANGUAGES)('%s', (lang) => {
  it.each(['', '♪ ♪', '…?!', '😀™', 'Привет'])(
    'finds nothing to pronounce in "%s"',
    async (text) => {
      expect(await listWords(text, lang)).toEqual([]);
    },
  );

  it('gives any line known phonemes, each with letters to highlight', async () => {
    const property = fc.asyncProperty(lineArbitrary, async (text) => {
      for (const word of await listWords(text, lang)) {
        for (const { phoneme, startOffset, endOffset } of word.pronunciations.flat()) {
          expect(PHONEMES[getStudyLanguage(lang)]).toContain(phoneme);
          expect((word.reading ?? word.text).slice(startOffset, endOffset)).not.toBe('');
        }
      }
    });

    await fc.assert(property, { seed: 1 });
  });

  it('finds each sound of the guide in its examples and minimal pairs', async () => {
    const expectations = listSoundGuides(lang).flatMap(({ soundId, examples, confusions }) => [
      ...examples.map(({ text }) => ({ text, soundId })),
      ...confusions.flatMap((confusion) =>
        confusion.pairs.flatMap(([first, second]) => [
          { text: first.text, soundId },
          { text: second.text, soundId: confusion.soundId },
        ]),
      ),
    ]);

    for (const { text, soundId } of expectations) {
      const soundIds = (await listWords(text, lang))
        .flatMap((word) => word.pronunciations.flat())
        .flatMap((sound) => [sound.soundId ?? sound.phoneme, `tone${sound.tones?.[0]}`]);
      expect(soundIds, text).toContain(soundId);
    }
  });
});
