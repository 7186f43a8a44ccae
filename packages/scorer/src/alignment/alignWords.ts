import type { FrameMatrix, FrameRange } from '../features/frames';
import { buildGraph } from './graph';
import { SILENCE_STATE, type WordVariants } from './states';
import { type AlignmentCosts, findBestPath } from './viterbi';

/** Marks a frame of speech that matches no word of the text. */
export const FILLER_STATE = -1;

export interface AlignedPhoneme extends FrameRange {
  phonemeId: number;
}

export interface AlignedWord extends FrameRange {
  wordIndex: number;
  variantIndex: number;
  phonemes: AlignedPhoneme[];
}

export interface Alignment {
  /** In text order. Skipped words are absent. */
  words: AlignedWord[];
  /** The HMM state of each frame, or FILLER_STATE. */
  frameStates: Int32Array;
}

/** Aligns words with a take. It always succeeds, since it may skip words and absorb other speech. */
export function alignWords(
  stateScores: FrameMatrix,
  words: WordVariants[],
  costs: AlignmentCosts,
): Alignment {
  const { values, frameCount, columnCount } = stateScores;
  const graph = buildGraph(words);
  const path = findBestPath(graph, stateScores, costs);

  const alignedWords: AlignedWord[] = [];
  const frameStates = new Int32Array(frameCount);
  for (let frame = 0; frame < frameCount; frame++) {
    const { state, wordIndex, variantIndex, position } = graph.nodes[path[frame]];
    if (state === SILENCE_STATE) {
      const isSilence = values[frame * columnCount + SILENCE_STATE] >= -costs.fillerCost;
      frameStates[frame] = isSilence ? SILENCE_STATE : FILLER_STATE;
      continue;
    }
    frameStates[frame] = state;
    const range = { startFrame: frame, endFrame: frame + 1 };
    if (alignedWords.at(-1)?.wordIndex !== wordIndex) {
      alignedWords.push({ wordIndex, variantIndex, phonemes: [], ...range });
    }
    const word = alignedWords[alignedWords.length - 1];
    word.phonemes[position] ??= { phonemeId: words[wordIndex][variantIndex][position], ...range };
    word.endFrame = word.phonemes[position].endFrame = range.endFrame;
  }
  return { words: alignedWords, frameStates };
}
