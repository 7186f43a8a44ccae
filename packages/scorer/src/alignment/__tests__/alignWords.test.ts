import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { alignWords, FILLER_STATE } from '../alignWords';
import { countStates, getPhonemeStates, SILENCE_STATE } from '../states';

const COSTS = { skipCost: 12, fillerCost: 4 };
const PAUSE = null;

/** Returns scores in which each of sounds, a phoneme id or a pause, clearly lasts 6 frames. */
function createStateScores(sounds: (number | null)[]) {
  const states = sounds
    .flatMap((sound) => (sound === PAUSE ? Array(3).fill(SILENCE_STATE) : getPhonemeStates(sound)))
    .flatMap((state) => [state, state]);
  const columnCount = countStates('en');
  const values = new Float32Array(states.length * columnCount).fill(-20);
  for (const [frame, state] of states.entries()) values[frame * columnCount + state] = 0;
  return { values, frameCount: states.length, columnCount };
}

it('finds the frames of each word between pauses', () => {
  const scores = createStateScores([PAUSE, 1, 2, PAUSE, 3]);

  expect(alignWords(scores, [[[1, 2]], [[3]]], COSTS).words).toMatchObject([
    { wordIndex: 0, startFrame: 6, endFrame: 18 },
    { wordIndex: 1, startFrame: 24, endFrame: 30 },
  ]);
});

it('chooses the variant that was said', () => {
  const { words } = alignWords(createStateScores([5]), [[[4], [5], [6]]], COSTS);

  expect(words).toMatchObject([{ variantIndex: 1 }]);
});

it.each([
  ['first', [1, 2]],
  ['middle', [0, 2]],
  ['last', [0, 1]],
])('skips the %s word when it was not said', (_, sounds) => {
  const { words } = alignWords(createStateScores(sounds), [[[0]], [[1]], [[2]]], COSTS);

  expect(words.map(({ wordIndex }) => wordIndex)).toEqual(sounds);
});

it('marks speech that is not in the text as filler', () => {
  const { frameStates } = alignWords(createStateScores([1, 9, 2]), [[[1]], [[2]]], COSTS);

  expect([...frameStates.subarray(6, 12)]).toEqual(Array(6).fill(FILLER_STATE));
});

it('aligns a text that is much longer than the beam', () => {
  const sounds = range(500).map((index) => index % 37);
  const text = sounds.map((sound) => [[sound]]);

  expect(alignWords(createStateScores(sounds), text, COSTS).words).toHaveLength(500);
});

it('returns a path when the take has fewer frames than the text has states', () => {
  const text = range(200).map(() => [[1, 2, 3]]);

  expect(alignWords(createStateScores([PAUSE]), text, COSTS).words).toEqual([]);
});
