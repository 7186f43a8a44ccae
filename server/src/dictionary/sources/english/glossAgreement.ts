import { memoize, sumBy, uniq } from 'es-toolkit';

import { loadCedict } from '../cedict';
import type { WordNetSense } from './wordNet';

const STOP_WORDS = new Set(
  `the and for with that from into not one etc sth who which its are has having being something
  someone somebody especially usually used make act person thing things fig lit coll idiom also
  form bound out off about become cause give take get other very`.split(/\s+/),
);
/** Words that share this many first letters count as one word ("renounce", "renounced"). */
const STEM_LENGTH = 5;
const SYNONYM_WEIGHT = 1;
const DESCRIPTION_WEIGHT = 0.6;
const MAX_AGREEMENT = 1.6;

const cedict = loadCedict();

function extractStems(text: string): Set<string> {
  const words = text.toLowerCase().match(/[a-z]{3,}/g) ?? [];
  const contentWords = words.filter((word) => !STOP_WORDS.has(word));
  return new Set(contentWords.map((word) => word.replace(/s$/, '').slice(0, STEM_LENGTH)));
}

function lookUpEnglish(chineseWord: string): string[] {
  return (cedict.get(chineseWord) ?? [])
    .flatMap((entry) => entry.english)
    .filter((gloss) => !gloss.startsWith('CL:'));
}

const translateToStems = memoize((gloss: string) => {
  const bareGloss = gloss.replace(/^(使|令人|有)(?=..)|[的地]$/g, '');
  return [...extractStems(uniq([gloss, bareGloss]).flatMap(lookUpEnglish).join(' '))];
});

/**
 * Returns, for each Chinese gloss, how strongly it expresses sense, from 0 to MAX_AGREEMENT. The
 * gloss is translated back into English with CC-CEDICT and compared with the words of the sense.
 */
export function measureAgreements(
  headword: string,
  sense: WordNetSense,
  glosses: string[],
): number[] {
  if (glosses.length === 0) return [];
  const headwordStems = extractStems(headword);
  const synonymStems = extractStems(sense.synonyms.join(' '));
  const descriptionStems = extractStems([sense.definition, ...sense.listRelatedWords()].join(' '));
  function weighStem(stem: string): number {
    if (headwordStems.has(stem)) return 0;
    if (synonymStems.has(stem)) return SYNONYM_WEIGHT;
    return descriptionStems.has(stem) ? DESCRIPTION_WEIGHT : 0;
  }
  return glosses.map((gloss) => Math.min(sumBy(translateToStems(gloss), weighStem), MAX_AGREEMENT));
}

/** Returns true when CC-CEDICT translates gloss back into headword. */
export function translatesBack(gloss: string, headword: string): boolean {
  const headwordStems = extractStems(headword);
  return translateToStems(gloss).some((stem) => headwordStems.has(stem));
}
