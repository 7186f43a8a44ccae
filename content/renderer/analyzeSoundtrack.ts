import { SCORER_SAMPLE_RATE_HZ, type Scorer, type SpokenText } from '@cuebird/scorer/scorerTypes';
import { prepareText } from '@cuebird/scorer/text/prepareText';

import { resampleAudio } from './audio/audioFiles';
import type { Soundtrack } from './createSoundtrack';
import type { Timeline } from './manifests';
import { listLines, type ItemScript } from './scripts/itemScript';

const SCORER_SAMPLES_PER_MS = SCORER_SAMPLE_RATE_HZ / 1000;

/** Pairs each line of script with its range of track, which is at the scorer's sample rate. */
export function splitTrack(
  script: ItemScript,
  ranges: { startMs: number; endMs: number }[],
  track: Float32Array,
): Promise<SpokenText[]> {
  return Promise.all(
    listLines(script).map(async ({ text, readings, mode }, index) => ({
      samples: track.slice(
        ranges[index].startMs * SCORER_SAMPLES_PER_MS,
        ranges[index].endMs * SCORER_SAMPLES_PER_MS,
      ),
      preparedText: await prepareText(text, script.lang, readings),
      mode,
    })),
  );
}

/** Measures each line's voice without the background. A song's word timings come from its notes. */
export async function analyzeSoundtrack(
  script: ItemScript,
  soundtrack: Soundtrack,
  scorer: Scorer,
): Promise<Timeline> {
  const voices = await resampleAudio(soundtrack.voices, SCORER_SAMPLE_RATE_HZ);
  const originals = await splitTrack(script, soundtrack.lines, voices);
  const lines: Timeline['lines'] = [];
  for (const [index, { startMs, endMs, wordTimings }] of soundtrack.lines.entries()) {
    const measured = await scorer.analyzeReference(originals[index]);
    if (measured === null) throw new Error(`The scorer finds no speech in line ${index + 1}`);
    const reference = { ...measured, wordTimings: wordTimings ?? measured.wordTimings };
    lines.push({ startMs, endMs, reference });
  }
  return { durationMs: soundtrack.durationMs, lines };
}
