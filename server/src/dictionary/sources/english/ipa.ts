import type { EnglishAccent } from '@cuebird/scorer/text/english/arpabet';
import { parsePairs } from '@cuebird/scorer/text/parsePairs';

/** The symbols of learner's dictionaries. A key with a stress digit overrides the bare key. */
const SHARED_SYMBOLS = parsePairs(`
  AA:ɑː AE:æ AH:ʌ AH0:ə AO:ɔː AW:aʊ AY:aɪ EH:e EY:eɪ IH:ɪ IY:iː IY0:i OH:ɒ OY:ɔɪ UH:ʊ UW:uː UW0:u
  CH:tʃ DH:ð G:ɡ HH:h JH:dʒ NG:ŋ SH:ʃ TH:θ Y:j ZH:ʒ
`);
const SYMBOLS: Record<EnglishAccent, Record<string, string>> = {
  'en-US': { ...SHARED_SYMBOLS, ER: 'ɜːr', ER0: 'ər', OW: 'oʊ' },
  'en-GB': { ...SHARED_SYMBOLS, ER: 'ɜː', ER0: 'ə', OW: 'əʊ' },
};

/** The longest run of consonants before a vowel that can begin an English syllable. */
const ONSET_PATTERN =
  /(?:^| )((?:S )?(?:[PK] [LRY]|[TK] [RW]|[PTKMNLWF])|[BGF] [LR]|(?:D|TH|SH) R|[DG] W|(?:S )?(?:[BDFGMNSTVZ]|HH|TH) Y|(?!NG)[A-Z]+)$/;

function isVowel(symbol: string): boolean {
  return /\d$/.test(symbol);
}

function countOnsetSymbols(precedingSymbols: string[]): number {
  return ONSET_PATTERN.exec(precedingSymbols.join(' '))?.[1].split(' ').length ?? 0;
}

/** British "tourist" and "security" have /ʊə/ where American has /ʊ/. */
function addBritishGlides(arpabet: string, accent: EnglishAccent): string {
  return accent === 'en-GB' ? arpabet.replace(/(UH[12]) R/g, '$1 AH0 R') : arpabet;
}

/** Unstressed /u/ is short only before a vowel, and American /ɪ/ before a vowel is /i/. */
function adjustWeakVowels(ipa: string, accent: EnglishAccent): string {
  const lengthenedIpa = ipa.replace(/u(?!ː|[ˈˌ]?[aeiouæɑɒɔəɜɪʊʌ])/g, 'uː');
  return accent === 'en-US'
    ? lengthenedIpa.replace(/(?<![aeɔ])ɪ(?=[ˈˌ]?[aeoæɑɔə])/g, 'i')
    : lengthenedIpa;
}

/** Converts the ARPAbet of one word to IPA, with stress marks at the start of their syllables. */
export function convertToIpa(arpabet: string, accent: EnglishAccent): string {
  // The r of "around" begins the next syllable. CMUdict stresses "-y" and "im-" more than we do.
  const symbols = addBritishGlides(arpabet, accent)
    .replace(/ER0( R)?(?= [AEIOU])/g, 'AH0 R')
    .replace(/IY2$/, 'IY0')
    .replace(/^(IH2|EH[02])(?=\D+1)/, 'IH0')
    .split(' ');
  const ipaSymbols = symbols.map(
    (symbol) =>
      SYMBOLS[accent][symbol] ?? SYMBOLS[accent][symbol.replace(/\d$/, '')] ?? symbol.toLowerCase(),
  );
  if (symbols.filter(isVowel).length > 1 && !/^\D*[IEU]H1 AH0\D*$/.test(arpabet)) {
    const primaryIndex = symbols.findLastIndex((symbol) => symbol.endsWith('1'));
    const firstStressIndex = symbols.findIndex((symbol) => /[12]$/.test(symbol));
    const marks = new Map([
      [firstStressIndex, 'ˌ'],
      [primaryIndex, 'ˈ'],
    ]);
    marks.delete(-1);
    for (const [vowelIndex, mark] of marks) {
      const markIndex = vowelIndex - countOnsetSymbols(symbols.slice(0, vowelIndex));
      ipaSymbols[markIndex] = mark + ipaSymbols[markIndex];
    }
  }
  return adjustWeakVowels(ipaSymbols.join(''), accent);
}
