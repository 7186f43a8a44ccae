import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { once } from 'es-toolkit';
import type { IpadicFeatures } from 'kuromoji';
import { parsePairs } from '../parsePairs';
import type { TextRange } from '../wordDraft';
import { convertToHiragana, KANA_ONLY_PATTERN } from './kana';

export interface Morpheme extends TextRange {
  text: string;
  baseForm: string;
  /** IPADIC's part of speech and its first subdivision, such as 動詞/自立. */
  partOfSpeech: string;
  /** Kana as it is written. Empty in punctuation and in kanji that the dictionary lacks. */
  reading: string;
  /** Kana as it is spoken (the particle は is わ), preferred first. */
  spokenForms: string[];
}

/** Words that IPADIC reads in an unusual way, or whose reading depends on the sense. */
const COMMON_READINGS = parsePairs(`
  日本:にほん/にっぽん 日本人:にほんじん/にっぽんじん 私:わたし/わたくし 明日:あした/あす
  今日:きょう 昨日:きのう 一昨日:おととい 明後日:あさって 今年:ことし 辛い:からい/つらい
  上手:じょうず 下手:へた 皆:みんな/みな 一人:ひとり 二人:ふたり 何:なに/なん
`);

/** Readings that are accepted besides the one that the tokenizer chose. */
const OTHER_READINGS = parsePairs(`
  家:いえ/うち 方:かた/ほう 人:ひと 後:あと 間:あいだ 他:ほか 君:きみ/くん 中:なか 金:かね 角:かど
  物:もの 下:した 上:うえ 空:そら 風:かぜ 言う:ゆう いう:ゆう 行く:ゆく 行っ:いっ 良い:いい
  開く:あく/ひらく 開い:あい/ひらい 開き:あき/ひらき 空い:あい/すい 空き:あき/すき 止め:とめ/やめ
  入れ:いれ/はいれ 降り:おり/ふり 通っ:とおっ/かよっ 毎年:まいとし/まいねん 寂しい:さみしい
`);

const loadTokenizer = once(async () => {
  const { default: kuromoji } = await import('kuromoji');
  const packageFile = createRequire(import.meta.url).resolve('kuromoji/package.json');
  const builder = kuromoji.builder({ dicPath: path.join(path.dirname(packageFile), 'dict') });
  return promisify(builder.build.bind(builder))();
});

function listTableReadings(table: Record<string, string>, text: string): string[] {
  return Object.hasOwn(table, text) ? table[text].split('/') : [];
}

function readToken(
  token: IpadicFeatures,
  textAfter: string,
): Pick<Morpheme, 'reading' | 'spokenForms'> {
  const text = token.surface_form;
  const commonReadings = listTableReadings(COMMON_READINGS, text);
  if (text === '何' && /^[だでとのな]/.test(textAfter)) commonReadings.reverse();
  if (commonReadings.length > 0) return { reading: commonReadings[0], spokenForms: commonReadings };

  const reading = KANA_ONLY_PATTERN.test(text) ? text : convertToHiragana(token.reading ?? '');
  if (!KANA_ONLY_PATTERN.test(reading)) return { reading: '', spokenForms: [] };
  const spokenForm = token.pronunciation?.length === reading.length ? token.pronunciation : reading;
  return { reading, spokenForms: [spokenForm, ...listTableReadings(OTHER_READINGS, text)] };
}

/** Splits range of text into morphemes. The dictionary, about 200 MB, loads on first use. */
export async function splitMorphemes(text: string, range: TextRange): Promise<Morpheme[]> {
  const tokenizer = await loadTokenizer();
  // kuromoji loses text after a surrogate pair or a NUL, and IPADIC has no word with either.
  const input = text.slice(range.startOffset, range.endOffset).replace(/[\0\uD800-\uDFFF]/g, ' ');
  const tokens = tokenizer.tokenize(input).flatMap((token) => {
    const isUnreadable = !token.reading && !KANA_ONLY_PATTERN.test(token.surface_form);
    if (!isUnreadable) return [token];
    const parts = token.surface_form.match(/[ァ-ヶー]+|[^]/g) ?? [];
    return parts.flatMap((part) => tokenizer.tokenize(part));
  });

  let endOffset = range.startOffset;
  return tokens.map((token) => {
    const startOffset = endOffset;
    endOffset += token.surface_form.length;
    return {
      startOffset,
      endOffset,
      text: token.surface_form,
      baseForm: token.basic_form === '*' ? token.surface_form : token.basic_form,
      partOfSpeech: `${token.pos}/${token.pos_detail_1}`,
      ...readToken(token, text.slice(endOffset)),
    };
  });
}
