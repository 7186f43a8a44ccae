import type { EcdictRow } from './ecdict';
import type { WordNet } from './wordNet';

const ISE_PATTERN = /([iy])s(e|ation|ational|ing|ed|er)$/;

/** Each rewrites a British spelling into a candidate for the American one. */
const SPELLING_RULES: [RegExp, string][] = [
  [ISE_PATTERN, '$1z$2'],
  [/(?<=..)our/, 'or'],
  [/(?<!tim)([tb])re$/, '$1er'],
  [/ence(less)?$/, 'ense$1'],
  [/ogue$/, 'og'],
  [/ll(ed|ing|er|or|ous|en)$/, 'l$1'],
  [/[ao]e(?=..)/, 'e'],
  [/l(ful|ment|)$/, 'll$1'],
  [/mme$/, 'm'],
  [/mould/, 'mold'],
  [/^scep(?=tic)/, 'skep'],
  [/^manoeuvre$/, 'maneuver'],
  [/^grey$/, 'gray'],
  [/^plough$/, 'plow'],
  [/^cosy$/, 'cozy'],
  [/^moustache$/, 'mustache'],
  [/^jewellery$/, 'jewelry'],
];

function isEachPreferredAtHome(british: EcdictRow, american: EcdictRow): boolean {
  // British publishers accept -ize too, so the British corpus does not decide for -ise.
  const isBritish =
    british.britishRank < american.britishRank || ISE_PATTERN.test(british.headword);
  return isBritish && american.americanRank < british.americanRank;
}

/**
 * Returns the British row for each American headword that is spelled differently in Britain.
 * Both spellings must share a WordNet synset, which rejects pairs such as "mourning" and "morning".
 */
export function findBritishSpellings(
  rowsByHeadword: Map<string, EcdictRow>,
  wordNet: WordNet,
): Map<string, EcdictRow> {
  const britishRows = new Map<string, EcdictRow>();
  for (const british of rowsByHeadword.values()) {
    for (const [pattern, replacement] of SPELLING_RULES) {
      if (!pattern.test(british.headword)) continue;
      const american = rowsByHeadword.get(british.headword.replace(pattern, replacement));
      if (!american || !isEachPreferredAtHome(british, american)) continue;
      const senses = wordNet.listSenses(american.headword);
      if (senses.some((sense) => sense.synonyms.includes(british.headword))) {
        britishRows.set(american.headword, british);
      }
    }
  }
  return britishRows;
}
