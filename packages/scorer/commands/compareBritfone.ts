import { readFile } from 'node:fs/promises';

import { groupBy, meanBy } from 'es-toolkit';

import { convertIpaToArpabet } from '../src/text/english/espeak';
import { listPronunciations } from '../src/text/english/lexicon';
import { getPathArgument } from './pathArgument';

function removeStress(arpabet: string): string {
  return arpabet.replace(/\d/g, '');
}

const csvPath = getPathArgument('scorer:britfone', 'britfone.main.csv');
const entries = [...(await readFile(csvPath, 'utf8')).matchAll(/^([A-Z']+)(?:\(\d\))?, (.+)$/gm)];
const matchIndexes = await Promise.all(
  Object.entries(groupBy(entries, ([, word]) => word.toLowerCase())).map(async ([word, rows]) => {
    const expected = rows.map(([, , ipa]) => removeStress(convertIpaToArpabet(ipa)));
    const variants = await listPronunciations(word, 'en-GB');
    return variants.findIndex((symbols) => expected.includes(removeStress(symbols.join(' '))));
  }),
);

console.log({
  wordCount: matchIndexes.length,
  preferredAgreement: meanBy(matchIndexes, (index) => Number(index === 0)),
  anyVariantAgreement: meanBy(matchIndexes, (index) => Number(index >= 0)),
});
