import { deburr } from 'es-toolkit';
import { toKatakana } from 'wanakana';
import { pronounceLatinWord } from '../latinWords';
import { parsePairs } from '../parsePairs';
import type { ExpectedPhoneme } from '../preparedText';
import { KANA_ONLY_PATTERN } from './kana';

const LETTER_NAMES = parsePairs(`
  a:エー b:ビー c:シー d:ディー e:イー f:エフ g:ジー h:エイチ i:アイ j:ジェー k:ケー l:エル m:エム
  n:エヌ o:オー p:ピー q:キュー r:アール s:エス t:ティー u:ユー v:ブイ w:ダブリュー x:エックス
  y:ワイ z:ゼット
`);
const MAX_INITIALISM_LENGTH = 3;

const ROMAJI_BY_ARPABET = parsePairs(`
  AA:a AE:a AH:a AO:o- AW:au AY:ai EH:e ER:a- EY:e- IH:i IY:i- OW:o- OY:oi UH:u UW:u-
  B:b CH:ch D:d DH:z F:f G:g HH:h JH:j K:k L:l M:m N:n NG:ng P:p R:r S:s SH:sh T:t TH:s V:b
  W:w Y:y Z:z ZH:j
`);

/** Fits English sounds to Japanese syllables. The result is romaji as typed into an IME. */
const ADAPTATION_RULES: [RegExp, string][] = [
  [/(?<=[ao])-?r(?![aiueo])/g, '-'],
  [/-?r(?![aiueo])/g, 'a'],
  [/l/g, 'r'],
  [/ng(?=[kg])/g, 'n'],
  [/(?<=(?:^|[^aiueo])[aiueo])([ptkdg]|ch|sh)(?=s?$)/, 'ッ$1'],
  [/(ch|j)(?![aiueo])/g, '$1i'],
  [/([td])(?![aiueo]|s$)/g, '$1o'],
  [/(sh|s(?!h)|[bfgkmprz])(?![aiueoy])/g, '$1u'],
  [/([td])i/g, '$1hi'],
  [/([td])u/g, '$1wu'],
];

function adaptToKatakana(word: string, phonemes: ExpectedPhoneme[]): string {
  const romaji = phonemes.map(({ phoneme, startOffset, endOffset }) => {
    // Loanwords follow the spelling of these vowels: "lemon" is レモン.
    const letters = word.slice(startOffset, endOffset).toLowerCase();
    if (phoneme === 'AH' && letters === 'l') return '';
    const followsSpelling = ['AA', 'AH', 'AO'].includes(phoneme) && /^[eio]$/.test(letters);
    return followsSpelling ? letters : ROMAJI_BY_ARPABET[phoneme];
  });
  return toKatakana(
    ADAPTATION_RULES.reduce(
      (result, [pattern, replacement]) => result.replace(pattern, replacement),
      romaji.join(''),
    ),
  ).replace(/[^ァ-ヶー]/g, '');
}

/** Returns katakana for a word in Latin letters: as initials, as English and as romaji. */
export async function readLatinWord(word: string): Promise<string[]> {
  const letters = deburr(word).toLowerCase();
  const initials = [...letters].map((letter) => LETTER_NAMES[letter] ?? '').join('');
  const isUpperCase = word === word.toUpperCase();
  if (word.length === 1 || (isUpperCase && word.length <= MAX_INITIALISM_LENGTH)) return [initials];

  const pronunciations = await pronounceLatinWord(word);
  return [
    ...pronunciations.map((phonemes) => adaptToKatakana(word, phonemes)),
    toKatakana(letters),
    ...(isUpperCase ? [initials] : []),
  ].filter((reading) => KANA_ONLY_PATTERN.test(reading));
}
