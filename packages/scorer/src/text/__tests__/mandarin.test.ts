import { describe, expect, it } from 'vitest';

import { getHighlights, listReadings, listVariants, listWords, listWordTexts } from './textQueries';

/** Returns the accepted tones of each syllable, such as "23 3". */
async function getTones(text) {
  return (await listWords(text, 'zh'))
    .flatMap((word) => word.pronunciations[0])
    .flatMap(({ tones }) => tones?.join('') ?? [])
    .join(' ');
}

describe('words', () => {
  it('splits a sentence into dictionary words and names', async () => {
    expect(await listWordTexts('我想去北京喝咖啡', 'zh')).toEqual([
      '我',
      '想',
      '去',
      '北京',
      '喝',
      '咖啡',
    ]);
  });

  it('splits a number from 分钟', async () => {
    expect(await listWordTexts('十分钟', 'zh')).toEqual(['十', '分钟']);
  });

  it.each([
    ['银行', 'yín háng'],
    ['銀行', 'yín háng'],
    ['长大', 'zhǎng dà'],
    ['跑得快', 'pǎo de kuài'],
    ['我得走', 'wǒ děi zǒu'],
    ['慢慢地走', 'màn màn de zǒu'],
    ['名字', 'míng zi'],
    ['穿着衬衫', 'chuān zhe chèn shān'],
    ['对不起', 'duì bu qǐ'],
    ['女儿', 'nǚ ér'],
    ['流水', 'liú shuǐ'],
    ['侵略', 'qīn lüè'],
    ['2024年', 'èr líng èr sì nián'],
    ['2个', 'liǎng gè'],
    ['12', 'shí èr'],
    ['2:05', 'liǎng diǎn líng wǔ'],
    ['５０％', 'bǎi fēn zhī wǔ shí'],
  ])('reads %s as %s', async (text, expected) => {
    expect((await listReadings(text, 'zh')).join(' ')).toBe(expected);
  });

  it('accepts each reading of a polyphone that stands alone', async () => {
    expect(await listVariants('还', 'zh')).toEqual(['h ai', 'h uan']);
  });

  it('gives a Latin word Mandarin sounds and no tones', async () => {
    expect(await listVariants('很OK', 'zh', 1)).toEqual(['ou k ei']);
    expect(await getTones('很OK')).toBe('3');
  });

  it('replaces a reading with its override', async () => {
    expect(await listReadings('单先生', 'zh', { 单: 'shan4' })).toEqual(['shàn', 'xiān sheng']);
  });

  it('rejects an override that is not pinyin', async () => {
    await expect(listWords('猫', 'zh', { 猫: 'cat' })).rejects.toThrow('must be pinyin');
  });
});

describe('pinyin', () => {
  it.each(['ma3', 'mǎ', 'Ma\u030C'])('reads %s without characters', async (text) => {
    expect(await listReadings(text, 'zh')).toEqual(['mǎ']);
  });

  it.each([
    ['si4', 's ii'],
    ['shi4', 'sh iii'],
    ['qu4', 'q v'],
    ['lüe4', 'l ve'],
    ['yuan2', 'y van'],
    ['bo1', 'b uo'],
    ['er2', 'er'],
  ])('splits %s into %s', async (text, expected) => {
    expect(await listVariants(text, 'zh')).toEqual([expected]);
  });

  it('highlights the initial and the final', async () => {
    expect(await getHighlights('中国', 'zh')).toBe('zh ōng g uó');
  });
});

describe('tones', () => {
  it.each([
    ['a third tone before another', '你好', '2 3'],
    ['third tones of a two-word phrase', '很好', '2 3'],
    ['third tones in a longer phrase', '我很好', '23 23 3'],
    ['no third tone across punctuation', '好，走', '3 3'],
    ['不 before a fourth tone', '不去', '2 45'],
    ['no 不 before another tone', '不来', '4 25'],
    ['一 before a fourth tone', '一次', '2 4'],
    ['一 before another tone', '一杯', '4 1'],
    ['no 一 on its own', '一', '1'],
  ])('changes %s', async (_rule, text, expected) => {
    expect(await getTones(text)).toBe(expected);
  });

  it('expects the neutral tone on a suffix', async () => {
    expect(await getTones('桌子')).toBe('1 5');
  });
});

describe('erhua', () => {
  it('writes the suffix as part of its syllable', async () => {
    expect(await listReadings('玩儿', 'zh')).toEqual(['wánr']);
  });

  it('accepts a dropped coda and a missing suffix', async () => {
    expect(await listVariants('玩儿', 'zh')).toEqual(['w uan er', 'w ua er', 'w uan']);
  });
});
