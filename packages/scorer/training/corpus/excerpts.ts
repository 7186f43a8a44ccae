import type { TimeRange } from '@cuebird/domain/scoring/assessment';
import { sortBy, sumBy } from 'es-toolkit';

import { getDurationMs } from '../../src/evidence/timing';
import { slicePadded } from '../../src/features/frames';
import { LANGUAGE_PROFILES } from '../../src/languageProfiles';
import { SCORER_SAMPLE_RATE_HZ } from '../../src/scorerTypes';
import type { Recording } from './recording';

const EXCERPTS_PER_RECORDING = 3;
const MIN_DURATION_MS = 250;
/** A word that is said faster than this, relative to its typical duration, is reduced. */
const MIN_STRETCH = 0.9;

const SAMPLES_PER_MS = SCORER_SAMPLE_RATE_HZ / 1000;
const FADE_IN_SAMPLE_COUNT = 15 * SAMPLES_PER_MS;
const FADE_OUT_SAMPLE_COUNT = 40 * SAMPLES_PER_MS;
const MARGIN_SAMPLE_COUNT = 250 * SAMPLES_PER_MS;

/**
 * Returns the most slowly said words of a sentence as recordings of their own. The corpus has
 * single words by three speakers only, and none in English.
 */
export function listExcerpts(recording: Recording, wordRanges: (TimeRange | null)[]): Recording[] {
  const { id, language, labels, preparedText } = recording;
  if (preparedText.words.length === 1) return [];
  const { getTypicalDurationMs } = LANGUAGE_PROFILES[language];
  const candidates = preparedText.words.flatMap((word, index) => {
    const excerptRange = wordRanges[index];
    if (excerptRange === null || getDurationMs(excerptRange) < MIN_DURATION_MS) return [];
    const typicalMs = sumBy(word.pronunciations[0], ({ phoneme }) => getTypicalDurationMs(phoneme));
    const stretch = getDurationMs(excerptRange) / Math.max(typicalMs, MIN_DURATION_MS);
    return stretch >= MIN_STRETCH ? { word, index, excerptRange, stretch } : [];
  });
  return sortBy(candidates, ['stretch'])
    .slice(-EXCERPTS_PER_RECORDING)
    .map(({ word, index, excerptRange }) => ({
      ...recording,
      id: `${id}-${index}`,
      setName: `${language}-excerpts`,
      text: word.text,
      preparedText: { ...preparedText, words: [word] },
      labels: labels && { ...labels, phonemeScores: [labels.phonemeScores[index]] },
      excerpt: { sourceId: id, ...excerptRange },
    }));
}

/** Returns the samples of a time range, faded in and out, with silence around them. */
export function cutExcerpt(samples: Float32Array, { startMs, endMs }: TimeRange): Float32Array {
  const faded = samples
    .subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS)
    .map(
      (sample, index, { length }) =>
        sample *
        Math.min(index / FADE_IN_SAMPLE_COUNT, (length - index) / FADE_OUT_SAMPLE_COUNT, 1),
    );
  return slicePadded(faded, -MARGIN_SAMPLE_COUNT, faded.length + MARGIN_SAMPLE_COUNT);
}
