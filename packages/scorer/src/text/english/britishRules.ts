/** Stems with /ɑː/ in southern British English and /æ/ in American: Wells's BATH set. */
const BATH_WORD_PATTERN = new RegExp(
  [
    'aft|staff|giraffe|laugh|draught|hal[fv]|cal[fv]|graphs?$',
    '^(foot)?(bath|path)(s|room|rooms|way|ways|tub)?$|rather',
    '(cl|gl|gr|br)ass(?!i[cf])|(?<!com)pass(?!i[ov]|eng|age)|(?<!al)ask|[gl]asp|grasp',
    '(c|f|l|m|n|p|v|contr)ast(?!ic|ro)|disast',
    "(ch|d|fr|gl|adv|enh|tr)anc[ei]|(?<!at)(pl|gr|ch|sl)ant|aunt|can't|shan't|advantage|answer",
    'branch|ranch$|(comm|dem|rem)and|(ex|s)ampl|banana',
  ].join('|'),
);

const NO_VOWEL_FOLLOWS = String.raw`\b(?! [AEIOU])`;

const NON_RHOTIC_RULES: [RegExp, string][] = [
  [/ER0(?= [AEIOU])/g, 'AH0 R'],
  [/ER([12])(?= [AEIOU])/g, 'AH$1 R'],
  [/ER0/g, 'AH0'],
  [new RegExp(String.raw`I[HY](\d) R${NO_VOWEL_FOLLOWS}`, 'g'), 'IH$1 AH0'],
  [new RegExp(String.raw`((?:EH|UH|AY|AW)\d) R${NO_VOWEL_FOLLOWS}`, 'g'), '$1 AH0'],
  [new RegExp(` R${NO_VOWEL_FOLLOWS}`, 'g'), ''],
];

/** Derives British ARPAbet from the American pronunciation of the lower-case word. */
export function convertToBritish(word: string, americanArpabet: string): string {
  let arpabet = americanArpabet;
  if (BATH_WORD_PATTERN.test(word)) arpabet = arpabet.replace(/AE(?=\d [FSTNMVD])(?!.*AE1)/, 'AA');
  // LOT and CLOTH: "hot", "want" and "long" have /ɒ/; "talk" and "bought" keep /ɔː/.
  if (/o|(w|wh|qu)a/.test(word)) arpabet = arpabet.replace(/AA(\d)(?! R(?! [AEIOU]))/g, 'OH$1');
  if (!/a[luw]|ough|oa|water/.test(word)) arpabet = arpabet.replace(/AO(\d)(?! R)/g, 'OH$1');
  // Yod: "new", "tune" and "duty".
  if (/[tdn](u|ew|eu)/.test(word)) arpabet = arpabet.replace(/\b([TDN]) UW/g, '$1 Y UW');
  return NON_RHOTIC_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    arpabet,
  );
}

/** espeak-ng's conservative accent ends "happy" with /ɪ/, where today's speakers say /i/. */
export function tenseHappyVowel(word: string, arpabet: string): string {
  const pattern = /(ie[sd]|e?y'?s)$/.test(word) ? /IH0(?= [ZD]$| [AEIOU])/g : /IH0(?=$| [AEIOU])/g;
  return arpabet.replace(pattern, 'IY0');
}
