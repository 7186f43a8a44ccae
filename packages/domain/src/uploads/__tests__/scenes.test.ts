import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { planScenes } from '../scenes';

/** Returns lineCount lines of 3 s each, 1 s apart. */
function createDialogue(startMs, lineCount) {
  return range(lineCount).map((index) => ({
    startMs: startMs + index * 4000,
    endMs: startMs + index * 4000 + 3000,
  }));
}

it('keeps a video of 3 minutes whole', () => {
  const lines = createDialogue(5000, 40);

  expect(planScenes(lines, 180_000)).toEqual([{ startMs: 0, endMs: 180_000, lines }]);
});

it('starts a new scene after a long pause and leaves the pause out', () => {
  const lines = [...createDialogue(10_000, 2), ...createDialogue(120_000, 2)];

  expect(planScenes(lines, 200_000)).toMatchObject([
    { startMs: 8500, endMs: 18_500 },
    { startMs: 118_500, endMs: 128_500 },
  ]);
});

it('puts every line of an hour of dialogue in exactly one scene', () => {
  const lines = createDialogue(0, 900);

  expect(planScenes(lines, 3_600_000).flatMap((scene) => scene.lines)).toEqual(lines);
});

it('divides continuous dialogue into scenes of 7 to 20 lines', () => {
  const scenes = planScenes(createDialogue(0, 900), 3_600_000);
  const lineCounts = scenes.map((scene) => scene.lines.length);

  expect(Math.min(...lineCounts)).toBeGreaterThanOrEqual(7);
  expect(Math.max(...lineCounts)).toBeLessThanOrEqual(20);
});

it('ends the last scene within the video', () => {
  const scenes = planScenes([{ startMs: 198_000, endMs: 199_800 }], 200_000);

  expect(scenes[0].endMs).toBe(200_000);
});
