import { uniq } from 'es-toolkit';
import { toCardinal } from 'n2words/ja-JP';
import { isDigitSequence, listDigits, NUMBER_SOURCE, TIME_SOURCE } from '../numerals';
import { parsePairs } from '../parsePairs';

/** Longer keys come first, so that a pattern built from the keys prefers them. */
const NUMERAL_READINGS = parsePairs(`
  三百:さんびゃく 六百:ろっぴゃく 八百:はっぴゃく 何百:なんびゃく 一千:いっせん 三千:さんぜん
  八千:はっせん 何千:なんぜん 一兆:いっちょう 一点:いってん 十点:じゅってん 零点:れいてん
  〇:ぜろ 零:ぜろ 一:いち 二:に 三:さん 四:よん 五:ご 六:ろく 七:なな 八:はち 九:きゅう
  十:じゅう 百:ひゃく 千:せん 万:まん 億:おく 兆:ちょう 点:てん 何:なん
`);

const COUNTER_READINGS = parsePairs(`
  時間:じかん 週間:しゅうかん 分間:ふんかん 年間:ねんかん 年生:ねんせい 番目:ばんめ 番線:ばんせん
  ヶ月:かげつ か月:かげつ カ月:かげつ ヵ月:かげつ ケ月:かげつ
  時:じ 分:ふん 秒:びょう 日:にち 月:がつ 年:ねん 週:しゅう 歳:さい 才:さい 人:にん 名:めい
  円:えん 個:こ 本:ほん 枚:まい 匹:ひき 杯:はい 冊:さつ 台:だい 回:かい 階:かい 番:ばん 度:ど
  軒:けん 件:けん 泊:はく 足:そく 頭:とう 点:てん 着:ちゃく 通:つう 歩:ほ 発:はつ 曲:きょく
  号:ごう 倍:ばい 位:い 羽:わ つ:つ %:パーセント °C:ど km:キロ kg:キロ cm:センチ
`);

/** `/` separates alternatives. These apply to the whole number only: 二十一人 is regular. */
const IRREGULAR_READINGS = parsePairs(`
  一つ:ひとつ 二つ:ふたつ 三つ:みっつ 四つ:よっつ 五つ:いつつ 六つ:むっつ 七つ:ななつ 八つ:やっつ
  九つ:ここのつ 一人:ひとり 二人:ふたり 二十歳:はたち/にじゅっさい 一日:いちにち/ついたち
  二日:ふつか 三日:みっか 四日:よっか 五日:いつか 六日:むいか 七日:なのか 八日:ようか
  九日:ここのか 十日:とおか 十四日:じゅうよっか 二十日:はつか 二十四日:にじゅうよっか
  四月:しがつ 三階:さんがい/さんかい 何階:なんがい/なんかい 三軒:さんげん 何軒:なんげん
  三足:さんぞく 零時:れいじ 零:ぜろ/れい 四:よん/し 七:なな/しち 九:きゅう/く
`);

const KANJI_NUMBER_SOURCE = '何?[〇零一二三四五六七八九十百千万億兆]+';
const COUNTER_SOURCE = Object.keys(COUNTER_READINGS).join('|');
const COUNTER_SUFFIX_PATTERN = new RegExp(`(?:${COUNTER_SOURCE})$`);
const NUMERAL_PATTERN = new RegExp(Object.keys(NUMERAL_READINGS).join('|'), 'g');

/** A time, a price, or a number in digits or kanji with its counter. */
export const QUANTITY_PATTERN = new RegExp(
  [
    TIME_SOURCE,
    `[¥$]${NUMBER_SOURCE}`,
    `(?:${NUMBER_SOURCE}(?:[千万億兆]\\d*)*|${KANJI_NUMBER_SOURCE})(?:${COUNTER_SOURCE})?`,
    `何(?:${COUNTER_SOURCE})`,
  ].join('|'),
  'g',
);

/** Sound changes at the boundary between a number and its counter, which `|` marks. */
const SOUND_CHANGES: [RegExp, string][] = [
  [/(い|は)ち\|(?=[か-こさ-そたちつてとは-ほ])(?![がぎぐげござじずぜぞばびぶべぼ])/, '$1っ|'],
  [/じゅう\|(?=[かきくけこさしすせそたちつてとはひふへほパ])/, 'じゅっ|'],
  [/(ろ|ゃ)く\|(?=[かきくけこはひふへほ])/, '$1っ|'],
  [/よん\|(?=じ|ねん|にん|えん)/, 'よ|'],
  [/なな\|(?=じ|がつ|にち)/, 'しち|'],
  [/きゅう\|(?=じ|がつ|にち)/, 'く|'],
  // U+3099 and U+309A are the combining voicing marks, which turn は into ば and ぱ.
  [/(?<=[さな]ん\|)(ほ(?=ん)|ひ(?=き)|は(?=い))/, '$1\u3099'],
  [/(?<=っ\|)([はひふへほ])/, '$1\u309A'],
  [/(?<=ん\|)(ふ|は(?=[くつ])|ほ$)/, '$1\u309A'],
];

/** Other readings in common use, as replacements in the standard one. */
const ALTERNATIVES: [string | RegExp, string][] = [
  ['じゅっ', 'じっ'],
  ['しち|', 'なな|'],
  ['なな|にん', 'しち|にん'],
  ['はっ|ぷ', 'はち|ふ'],
  [/はっ\|(?=[かこ])/, 'はち|'],
];

function convertDigitsToKanji(text: string): string {
  return text.replace(new RegExp(NUMBER_SOURCE, 'g'), (numeral) => {
    const values = isDigitSequence(numeral) ? listDigits(numeral) : [numeral.replaceAll(',', '')];
    return values.map((value) => toCardinal(value)).join('');
  });
}

function readCountedNumber(expression: string): string[] {
  const kanjiExpression = convertDigitsToKanji(expression);
  if (kanjiExpression in IRREGULAR_READINGS) return IRREGULAR_READINGS[kanjiExpression].split('/');

  const number = kanjiExpression.replace(COUNTER_SUFFIX_PATTERN, '');
  const numberReading = number.replace(NUMERAL_PATTERN, (numeral) => NUMERAL_READINGS[numeral]);
  const reading = SOUND_CHANGES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement).normalize('NFC'),
    `${numberReading}|${COUNTER_READINGS[kanjiExpression.slice(number.length)] ?? ''}`,
  );
  const alternatives = ALTERNATIVES.map(([from, to]) => reading.replace(from, to));
  return uniq([reading, ...alternatives]).map((variant) => variant.replace('|', ''));
}

function readTime(time: string): string[] {
  const [hours, minutes] = time.split(':').map(Number);
  const minuteReadings = minutes === 0 ? [''] : readCountedNumber(`${minutes}分`);
  if (minutes === 30) minuteReadings.push('はん');
  return readCountedNumber(`${hours}時`).flatMap((hourReading) =>
    minuteReadings.map((minuteReading) => hourReading + minuteReading),
  );
}

/** Returns the kana readings of a match of QUANTITY_PATTERN, preferred first. */
export function readQuantity(expression: string, textBefore: string): string[] {
  if (expression.includes(':')) return readTime(expression);
  if (expression.startsWith('¥')) return readCountedNumber(`${expression.slice(1)}円`);
  if (expression.startsWith('$')) {
    return readCountedNumber(expression.slice(1)).map((reading) => `${reading}ドル`);
  }
  const isFirstOfMonth = /^[1一]日$/.test(expression) && textBefore.endsWith('月');
  return isFirstOfMonth ? ['ついたち'] : readCountedNumber(expression);
}
