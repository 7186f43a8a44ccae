import { describe, expect, it } from 'vitest';

import { getHighlights, listReadings, listVariants, listWords, listWordTexts } from './textQueries';

describe('words', () => {
  it('keeps an inflected verb as one word with its dictionary form', async () => {
    const words = await listWords('水を飲んでいました', 'ja');

    expect(words.at(-1)).toMatchObject({ text: '飲んでいました', baseForm: '飲む' });
  });

  it('separates the copula from an adjective', async () => {
    expect(await listWordTexts('高いですね', 'ja')).toEqual(['高い', 'です', 'ね']);
  });

  it('keeps offsets after an emoji and a rare kanji', async () => {
    expect(await listWordTexts('猫😀𠮷、犬', 'ja')).toEqual(['猫', '犬']);
  });

  it('reads half-width katakana', async () => {
    expect(await listReadings('ｶﾞｲﾄﾞ', 'ja')).toEqual(['ガイド']);
  });

  it('reads Latin initials and English words in katakana', async () => {
    expect(await listReadings('CDとiPhone', 'ja')).toEqual(['シーディー', 'と', 'アイフォーン']);
  });
});

describe('sounds', () => {
  it.each([
    ['私は', 'w a'],
    ['駅へ', 'e'],
    ['水を', 'o'],
  ])('says the particle of %s as %s', async (text, expected) => {
    expect(await listVariants(text, 'ja', -1)).toEqual([expected]);
  });

  it.each([
    ['ビール', 'b i: r u'],
    ['おばあさん', 'o b a: s a N'],
    ['がっこう', 'g a Q k o:'],
    ['きんぎょ', 'k i N g y o'],
    ['しゃしん', 'sh a sh i N'],
    ['パーティー', 'p a: t i:'],
    ['ねぇ', 'n e:'],
    ['見ている', 'm i t e i r u'],
  ])('prefers %s as %s', async (text, expected) => {
    expect((await listVariants(text, 'ja'))[0]).toBe(expected);
  });

  it('accepts a devoiced final vowel', async () => {
    expect(await listVariants('です', 'ja')).toEqual(['d e s u', 'd e s']);
  });

  it('devoices no vowel before a voiced consonant', async () => {
    expect(await listVariants('くま', 'ja')).toEqual(['k u m a']);
  });

  it('highlights the kana of each sound', async () => {
    expect(await getHighlights('東京', 'ja')).toBe('と とう きょ きょ きょう');
  });
});

describe('counters', () => {
  it.each([
    ['一本', 'いっぽん'],
    ['3本', 'さんぼん'],
    ['6匹', 'ろっぴき'],
    ['４分', 'よんぷん'],
    ['二人', 'ふたり'],
    ['4人', 'よにん'],
    ['三つ', 'みっつ'],
    ['20日', 'はつか'],
    ['9:30', 'くじさんじゅっぷん'],
    ['¥3,800', 'さんぜんはっぴゃくえん'],
    ['1万2000円', 'いちまんにせんえん'],
    ['何杯', 'なんばい'],
  ])('reads %s as %s', async (text, expected) => {
    expect(await listReadings(text, 'ja')).toEqual([expected]);
  });

  it('reads 1日 as the first of the month after a month', async () => {
    expect(await listReadings('4月1日', 'ja')).toEqual(['しがつ', 'ついたち']);
  });

  it('leaves the numeral inside a word alone', async () => {
    expect(await listReadings('一緒', 'ja')).toEqual(['いっしょ']);
  });
});

describe('reading overrides', () => {
  it('replaces the reading of a word', async () => {
    expect(await listReadings('明日です', 'ja', { 明日: 'みょうにち' })).toEqual([
      'みょうにち',
      'です',
    ]);
  });

  it('keeps a verb whole when only its kanji is overridden', async () => {
    expect(await listWords('開いた', 'ja', { 開: 'あ' })).toMatchObject([
      { reading: 'あいた', baseForm: '開く' },
    ]);
  });

  it('rejects a reading that is not kana', async () => {
    await expect(listWords('猫', 'ja', { 猫: 'neko' })).rejects.toThrow('must be kana');
  });
});
