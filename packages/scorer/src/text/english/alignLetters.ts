import { isVowel } from '@cuebird/domain/sounds/inventories';
import { mapValues } from 'es-toolkit';
import type { TextRange } from '../wordDraft';

const SPELLINGS: Record<string, string[]> = mapValues(
  {
    AA: 'a o ah aa al au aw ea ow augh ough',
    AE: 'a au ai',
    AH: 'a e i o u y ou oo oe ai eo ah uh er or ar ur our re ure r',
    AO: 'o a au aw al oa oo ou ow augh ough or ar oar oor our ore',
    AW: 'ou ow ough au ao',
    AY: 'i y ie igh eigh eye ye uy ui ai ei ay',
    EH: 'e ea a ai ay ie ei ue ey',
    ER: 'er ir ur or ar ear our yr re r ure ere err urr irr orr arr eur',
    EY: 'a ai ay ei ey ea eigh aigh e et au',
    IH: 'i y e a u o ui ee ea ie ei ai',
    IY: 'e ee ea i y ie ei ey eo ay ae',
    OW: 'o oa ow oe ou ough oh eau au ew',
    OY: 'oi oy uoy',
    UH: 'oo u o ou oul eu',
    UW: 'oo u o ou ew ue ui oe eu ough wo eau iew',
    B: 'b bb',
    CH: 'ch tch t ti c cc',
    D: 'd dd ed',
    DH: 'th',
    F: 'f ff ph gh',
    G: 'g gg gh gu gue x',
    HH: 'h wh j',
    JH: 'j g dg dge ge gi d dj gg di',
    K: 'c k ck ch cc q qu que cq x kh',
    L: 'l ll',
    M: 'm mm mb mn',
    N: 'n nn kn gn pn',
    NG: 'ng n ngue',
    P: 'p pp',
    R: 'r rr wr rh',
    S: 's ss c sc ps z',
    SH: 'sh ti ci ssi si ch s ss c ce sci sch t',
    T: 't tt ed d th bt pt',
    TH: 'th',
    V: 'v f vv ph',
    W: 'w wh u',
    Y: 'y i j',
    Z: 'z zz s ss x',
    ZH: 's si g ge z j ti',
  },
  (spellings) => spellings.split(' '),
);

const SILENT_LETTER_COST = 2;
const UNSPELLED_PHONEME_COST = 3;
const UNUSUAL_SPELLING_COST = 4;

/** The cheapest alignment of some phonemes with some letters, as a linked list from its end. */
interface Alignment {
  cost: number;
  previous?: Alignment;
  /** The letters of the last phoneme; absent when the last step was a silent letter. */
  range?: TextRange;
}

/** Returns the [letterCount, cost] of each way that phoneme can be spelled at offset. */
function listSpellings(phoneme: string, letters: string, offset: number): [number, number][] {
  const spellings = SPELLINGS[phoneme]
    .filter((spelling) => letters.startsWith(spelling, offset))
    .map((spelling): [number, number] => [spelling.length, 0]);
  const letterPattern = isVowel('en', phoneme) ? /[aeiouy]/ : /(?![aeiou])[a-z]/;
  if (letterPattern.test(letters.charAt(offset))) spellings.push([1, UNUSUAL_SPELLING_COST]);
  return [...spellings, [0, UNSPELLED_PHONEME_COST]];
}

/** Aligns by minimum edit cost. An unspelled phoneme gets an empty range. */
function findCheapestRanges(letters: string, phonemes: string[]): TextRange[] {
  const table = Array.from({ length: phonemes.length + 1 }, () =>
    new Array<Alignment>(letters.length + 1).fill({ cost: Infinity }),
  );
  table[0][0] = { cost: 0 };
  table.forEach((row, index) => {
    for (let offset = 0; offset <= letters.length; offset++) {
      const previous = row[offset];
      const skipCost = previous.cost + SILENT_LETTER_COST;
      if (offset < letters.length && skipCost <= row[offset + 1].cost) {
        row[offset + 1] = { cost: skipCost, previous };
      }
      if (index === phonemes.length) continue;
      for (const [letterCount, spellingCost] of listSpellings(phonemes[index], letters, offset)) {
        const range = { startOffset: offset, endOffset: offset + letterCount };
        const cost = previous.cost + spellingCost;
        if (cost < table[index + 1][range.endOffset].cost) {
          table[index + 1][range.endOffset] = { cost, previous, range };
        }
      }
    }
  });

  const ranges: TextRange[] = [];
  let alignment: Alignment | undefined = table[phonemes.length][letters.length];
  for (; alignment; alignment = alignment.previous) {
    if (alignment.range) ranges.unshift(alignment.range);
  }
  return ranges;
}

function hasLetters(range: TextRange): boolean {
  return range.endOffset > range.startOffset;
}

/**
 * Returns the letters of word that spell each phoneme. A phoneme without letters of its own shares
 * its neighbour's: the S of "box" has the x, and the Y of "cute" has the u.
 */
export function alignLetters(word: string, phonemes: string[]): TextRange[] {
  const letters = word.replace(/[^]/g, (letter) => letter.normalize('NFD')[0].toLowerCase());
  const ranges = findCheapestRanges(letters, phonemes);
  return ranges.map((range, index) => {
    if (hasLetters(range)) return range;
    const previousRange = ranges.slice(0, index).findLast(hasLetters);
    const nextRange = ranges.slice(index).find(hasLetters);
    const sharedRange = ['Y', 'W', 'AH', 'EH'].includes(phonemes[index])
      ? (nextRange ?? previousRange)
      : (previousRange ?? nextRange);
    return sharedRange ?? { startOffset: 0, endOffset: word.length };
  });
}
