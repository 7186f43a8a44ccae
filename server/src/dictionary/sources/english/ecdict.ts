import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { parse } from 'csv-parse/sync';
import { mean, uniq } from 'es-toolkit';

export interface EcdictRow {
  headword: string;
  /** Chinese glosses, one part of speech a line. */
  translation: string;
  examTags: string[];
  /** Ranks in the British National Corpus and in COCA; Infinity when the word is unranked. */
  britishRank: number;
  americanRank: number;
  inflections: string[];
  /** Present when the headword is itself an inflected form. */
  lemma: string | undefined;
}

const CSV_PATH = createRequire(import.meta.url).resolve('ecdict/assets/ecdict.csv');
/** The tag, bnc and frq fields of the 710,000 rows that have no exam tag and no rank. */
const UNRANKED_FIELDS = ',,0,0,';
/** Past, past participle, -ing, third person, comparative, superlative and plural. */
const INFLECTION_PATTERN = /(?<=(?:^|\/)[pdi3rts]:)[^/]+/g;
const LEMMA_PATTERN = /(?:^|\/)0:([^/]+)/;

/** Returns the rows that have an exam tag or a frequency rank. */
export async function loadEcdictRows(): Promise<EcdictRow[]> {
  // latin1 keeps the bytes as they are, so only the rows that remain are decoded as UTF-8.
  const lines = (await readFile(CSV_PATH)).toString('latin1').split('\n');
  const rankedLines = lines.filter((line) => !line.includes(UNRANKED_FIELDS));
  return parse(Buffer.from(rankedLines.join('\n'), 'latin1'), { from_line: 2 }).map(
    ([headword, , , translation, , , , tag, bnc, frq, exchange]) => ({
      headword,
      translation: translation.replace(/(\\r)?\\n/g, '\n'),
      examTags: tag.split(' ').filter(Boolean),
      britishRank: Number(bnc) || Infinity,
      americanRank: Number(frq) || Infinity,
      inflections: uniq(exchange.match(INFLECTION_PATTERN) ?? []),
      lemma: LEMMA_PATTERN.exec(exchange)?.[1],
    }),
  );
}

/** A word that one corpus lacks counts as this rank there. */
const MISSING_RANK = 50_000;

/** Returns the geometric mean of the two ranks, which favours words common in both accents. */
export function combineRanks(americanRank: number, britishRank: number): number | undefined {
  if (Math.min(americanRank, britishRank) === Infinity) return undefined;
  const ranks = [americanRank, britishRank].map((rank) => Math.min(rank, MISSING_RANK));
  return Math.round(Math.exp(mean(ranks.map(Math.log))));
}
