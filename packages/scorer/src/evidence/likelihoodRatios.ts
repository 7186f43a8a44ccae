import { range } from 'es-toolkit';

import type { AlignedPhoneme } from '../alignment/alignWords';
import { getPhonemeStates, SILENCE_STATE, STATES_PER_PHONEME } from '../alignment/states';
import type { FrameMatrix, FrameRange } from '../features/frames';

/** How much of a gap next to a phoneme takes part in its realignment. */
const GAP_CONTEXT_FRAME_COUNT = 12;
/** Stands for a sequence with more states than its window has frames. */
const IMPOSSIBLE_SCORE = -1e4;

/**
 * Log likelihood ratios of alternatives to the text, each with the boundaries of the neighbouring
 * phonemes realigned. A positive ratio means that the alternative fits the audio better.
 */
export interface LikelihoodRatios {
  /** For each phoneme of the inventory in place of the expected one. */
  substitutions: number[];
  deletion: number;
  /** For the most likely additional phoneme. */
  insertionBefore: number;
  insertionAfter: number;
}

interface Segment extends FrameRange {
  states: number[];
}

/** Entry n of the result is the best score of passing through states in the first n of frames. */
function scorePrefixes(stateScores: FrameMatrix, states: number[], frames: number[]): number[] {
  const { values, columnCount } = stateScores;
  const lattice = states.map(() => IMPOSSIBLE_SCORE);
  const prefixScores = [states[0] === SILENCE_STATE ? 0 : IMPOSSIBLE_SCORE];
  lattice[0] = 0;
  for (const [step, frame] of frames.entries()) {
    for (let index = Math.min(step, states.length - 1); index >= 0; index--) {
      const bestScore = Math.max(lattice[index], lattice[Math.max(index - 1, 0)]);
      lattice[index] = bestScore + values[frame * columnCount + states[index]];
    }
    prefixScores.push(step + 1 < states.length ? IMPOSSIBLE_SCORE : lattice[states.length - 1]);
  }
  return prefixScores;
}

interface SlotScores {
  /** The score of the window with nothing in the slot. */
  emptyScore: number;
  /** The score of the window with each phoneme of the inventory in the slot. */
  phonemeScores: number[];
}

/** Scores the frames from the start of left to the end of right, with a slot between the two. */
function scoreSlot(stateScores: FrameMatrix, left: Segment, right: Segment): SlotScores {
  const { values, columnCount } = stateScores;
  const frames = range(left.startFrame, right.endFrame);
  const before = scorePrefixes(stateScores, left.states, frames);
  const after = scorePrefixes(
    stateScores,
    right.states.toReversed(),
    frames.toReversed(),
  ).reverse();

  const phonemeScores: number[] = [];
  for (let state = SILENCE_STATE + 1; state < columnCount; state += STATES_PER_PHONEME) {
    let [beginning, middle, end, best] = [-Infinity, -Infinity, -Infinity, IMPOSSIBLE_SCORE];
    for (let step = 0; step < frames.length; step++) {
      const offset = frames[step] * columnCount + state;
      end = (end > middle ? end : middle) + values[offset + 2];
      middle = (middle > beginning ? middle : beginning) + values[offset + 1];
      beginning = (beginning > before[step] ? beginning : before[step]) + values[offset];
      if (end + after[step + 1] > best) best = end + after[step + 1];
    }
    phonemeScores.push(best);
  }
  const emptyScore = Math.max(...before.map((score, step) => score + after[step]));
  return { emptyScore, phonemeScores };
}

function scoreInsertion(stateScores: FrameMatrix, left: Segment, right: Segment): number {
  const { emptyScore, phonemeScores } = scoreSlot(stateScores, left, right);
  return Math.max(...phonemeScores) - emptyScore;
}

function createGap(startFrame: number, endFrame: number): Segment {
  return { states: [SILENCE_STATE], startFrame, endFrame };
}

/** Returns what lies directly before and after a segment: a phoneme, or the near end of a gap. */
function getNeighbours(segments: Segment[], index: number, frameCount: number): [Segment, Segment] {
  const { startFrame, endFrame } = segments[index];
  const previousEnd = index > 0 ? segments[index - 1].endFrame : -1;
  const nextStart = segments.at(index + 1)?.startFrame ?? Infinity;
  return [
    previousEnd === startFrame
      ? segments[index - 1]
      : createGap(Math.max(previousEnd, startFrame - GAP_CONTEXT_FRAME_COUNT, 0), startFrame),
    nextStart === endFrame
      ? segments[index + 1]
      : createGap(endFrame, Math.min(nextStart, endFrame + GAP_CONTEXT_FRAME_COUNT, frameCount)),
  ];
}

export function computeLikelihoodRatios(
  stateScores: FrameMatrix,
  phonemes: AlignedPhoneme[],
): LikelihoodRatios[] {
  const segments = phonemes.map(({ phonemeId, startFrame, endFrame }) => ({
    states: getPhonemeStates(phonemeId),
    startFrame,
    endFrame,
  }));
  const ratios: LikelihoodRatios[] = [];
  for (const [index, segment] of segments.entries()) {
    const [left, right] = getNeighbours(segments, index, stateScores.frameCount);
    const { emptyScore, phonemeScores } = scoreSlot(stateScores, left, right);
    const expectedScore = phonemeScores[phonemes[index].phonemeId];
    const followsPhoneme = left.states[0] !== SILENCE_STATE;
    ratios.push({
      substitutions: phonemeScores.map((score) => score - expectedScore),
      deletion: emptyScore - expectedScore,
      insertionBefore: followsPhoneme
        ? ratios[index - 1].insertionAfter
        : scoreInsertion(stateScores, left, segment),
      insertionAfter: scoreInsertion(stateScores, segment, right),
    });
  }
  return ratios;
}
