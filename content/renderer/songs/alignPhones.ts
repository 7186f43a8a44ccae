import { sumBy } from 'es-toolkit';

import type { SungSyllable } from './timeMelody';

/** The largest part of a note that the consonants after its vowel may take. */
const MAX_CONSONANT_SHARE = 0.5;
/** hts_engine needs five frames of 5 ms for the silence that opens a line. */
const MIN_LEADING_SILENCE_MS = 30;

export interface Phone {
  /** The duration in speech. */
  durationMs: number;
  /** True for the phone of a syllable that carries its note. */
  isNucleus: boolean;
}

/**
 * Returns the start time of each phone. A nucleus starts on its note, and consonants take their
 * time from the end of the note before them, as a singer's do.
 */
export function alignPhones(
  phones: Phone[],
  syllables: Pick<SungSyllable, 'startMs' | 'endMs'>[],
): number[] {
  const nucleusIndices = [...phones.keys()].filter((index) => phones[index].isNucleus);
  if (nucleusIndices.length !== syllables.length) {
    throw new RangeError(
      `phones has ${nucleusIndices.length} nuclei, but the melody has ${syllables.length} syllables`,
    );
  }
  const boundariesMs = [
    ...syllables.map((syllable) => syllable.startMs),
    syllables[syllables.length - 1].endMs,
  ];

  return boundariesMs.flatMap((boundaryMs, index) => {
    const clusterStartIndex = index === 0 ? 0 : nucleusIndices[index - 1] + 1;
    const consonants = phones.slice(clusterStartIndex, nucleusIndices.at(index));
    const availableMs =
      index === 0
        ? boundaryMs - MIN_LEADING_SILENCE_MS
        : (boundaryMs - boundariesMs[index - 1]) * MAX_CONSONANT_SHARE;
    const getRemainingMs = (offset: number): number =>
      sumBy(consonants.slice(offset), (phone) => phone.durationMs);
    const scale = Math.min(1, availableMs / getRemainingMs(0));
    const startTimesMs = consonants.map((_, offset) => boundaryMs - getRemainingMs(offset) * scale);
    return index < syllables.length ? [...startTimesMs, boundaryMs] : startTimesMs;
  });
}
