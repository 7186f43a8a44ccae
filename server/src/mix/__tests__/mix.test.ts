import { completeWork, HARBOUR_CLIP_ID, startWork } from '@cuebird/dev/server/testing/dubbing';
import { createLineAudio } from '@cuebird/dev/server/testing/lineAudio';
import { downloadAudio, locateExcerpt, sliceAudio } from '@cuebird/dev/server/testing/mixAudio';
import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import { getClipEndpoint } from '@cuebird/domain/clips/endpoints';
import { getWorkEndpoint } from '@cuebird/domain/works/endpoints';
import { beforeAll, describe, expect, it } from 'vitest';

import { calculateRms } from '../../scoring/waveform';
import { placeTake } from '../placeTake';

const server = await setUpTestServer({ usesRealScorer: true });
const learner = await server.createLearner();
const clip = await learner.call(getClipEndpoint, { params: { id: HARBOUR_CLIP_ID } });
const original = await downloadAudio(learner, clip.mediaUrl);

async function dubAndMix(speaker, getAudio) {
  const { id } = await startWork(learner, clip.id, speaker);
  await completeWork(learner, id, getAudio);
  await server.runJobs();
  const { mixUrl } = await learner.call(getWorkEndpoint, { params: { id } });
  return downloadAudio(learner, mixUrl);
}

function locateLine(mix, line) {
  return locateExcerpt(mix, sliceAudio(original, line), line.startMs);
}

// Each take is its line's own audio, so in the mix it belongs exactly where the line is in the clip.
describe('a mix of takes that start late, in several formats and at several levels', () => {
  const recordings = [
    { format: 'm4a', leadInMs: 100, filters: ['volume=0.1'] },
    { format: 'webm', leadInMs: 1500, filters: ['volume=0.5'] },
    { format: 'ogg', leadInMs: 2600, filters: ['volume=0.2'] },
    { format: 'wav', leadInMs: 700, filters: ['volume=1'] },
    { format: 'm4a', leadInMs: 1900, filters: ['volume=0.3'] },
    { format: 'm4a', leadInMs: 1200, filters: ['volume=0.1'] },
  ];
  let mix;
  beforeAll(async () => {
    mix = await dubAndMix(undefined, (index) =>
      createLineAudio(clip.id, index, { ...recordings[index], tempo: 1 }),
    );
  });

  it.each(clip.lines)('places take $index within 50 ms of its line', (line) => {
    const match = locateLine(mix, line);

    expect(match.correlation).toBeGreaterThan(0.9);
    expect(Math.abs(match.startMs - line.startMs)).toBeLessThanOrEqual(50);
  });

  it.each(clip.lines)('plays take $index within 2 dB of the original voice', (line) => {
    const ratio = calculateRms(sliceAudio(mix, line)) / calculateRms(sliceAudio(original, line));

    expect(Math.abs(20 * Math.log10(ratio))).toBeLessThan(2);
  });
});

describe('a mix of one role', () => {
  let mix;
  beforeAll(async () => {
    mix = await dubAndMix('Mia', (index) => createLineAudio(clip.id, index, { tempo: 1.4 }));
  });

  it("keeps the other character's original voice", () => {
    expect(locateLine(mix, clip.lines[1]).correlation).toBeGreaterThan(0.95);
  });

  it("removes the role's original voice where a shorter take leaves a gap", () => {
    const lastWord = clip.lines[2].words.at(-1);

    expect(calculateRms(sliceAudio(mix, lastWord))).toBeLessThan(
      calculateRms(sliceAudio(original, lastWord)) / 3,
    );
  });
});

describe('placing a long take', () => {
  const line = { startMs: 1000, endMs: 3000, reference: null };
  const nextLine = { startMs: 4000, endMs: 6000, reference: null };

  function placeSpeech(durationMs, kind = 'dub') {
    const take = { speechRange: { startMs: 500, endMs: 500 + durationMs }, speechRms: 0.1 };
    return placeTake(take, line, nextLine, { kind, durationMs: 10_000 });
  }

  it('speeds it up just enough to end before the next line', () => {
    expect(placeSpeech(3300).tempo).toBeCloseTo(1.1);
  });

  it('keeps all its speech when it cannot be made to fit', () => {
    const placement = placeSpeech(8000);

    expect(placement.tempo).toBe(1.25);
    expect(placement.sourceRange.endMs).toBeGreaterThanOrEqual(8500);
  });

  it('keeps the tempo of a song', () => {
    expect(placeSpeech(3300, 'song').tempo).toBe(1);
  });
});
