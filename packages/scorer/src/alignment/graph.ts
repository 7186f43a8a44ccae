import { getPhonemeStates, SILENCE_STATE, STATES_PER_PHONEME, type WordVariants } from './states';

/** One HMM state at one position in the text. */
interface GraphNode {
  state: number;
  /** A gap has the index of the word after it. */
  wordIndex: number;
  variantIndex: number;
  /** The index of the phoneme in its variant. */
  position: number;
  startsWord: boolean;
  endsWord: boolean;
}

/**
 * The nodes are in text order: a gap, the variants of the first word, a gap, and so on to a final
 * gap. A gap is optional, and matches silence or speech that is not in the text.
 */
export interface AlignmentGraph {
  nodes: GraphNode[];
  /** The index in nodes of each gap. */
  gapIndexes: number[];
  /** The phoneme count of each word's preferred variant. */
  phonemeCounts: number[];
}

export function buildGraph(words: WordVariants[]): AlignmentGraph {
  const nodes: GraphNode[] = [];
  const gapIndexes: number[] = [];
  for (const [wordIndex, variants] of [...words, []].entries()) {
    gapIndexes.push(nodes.length);
    nodes.push({
      state: SILENCE_STATE,
      wordIndex,
      variantIndex: 0,
      position: 0,
      startsWord: false,
      endsWord: false,
    });
    for (const [variantIndex, phonemeIds] of variants.entries()) {
      const states = phonemeIds.flatMap(getPhonemeStates);
      for (const [index, state] of states.entries()) {
        nodes.push({
          state,
          wordIndex,
          variantIndex,
          position: Math.floor(index / STATES_PER_PHONEME),
          startsWord: index === 0,
          endsWord: index === states.length - 1,
        });
      }
    }
  }
  return { nodes, gapIndexes, phonemeCounts: words.map((variants) => variants[0].length) };
}
