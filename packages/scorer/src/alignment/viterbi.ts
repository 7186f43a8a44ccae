import { type FrameMatrix, getFrameRow } from '../features/frames';
import type { AlignmentGraph } from './graph';
import { SILENCE_STATE } from './states';

/** Entering a gap has a cost, so that the closure of a stop consonant is not taken for a pause. */
const GAP_ENTRY_COST = 4;
/** Paths further behind than the cost of skipping this many phonemes are dropped. */
const BEAM_PHONEME_COUNT = 60;

export interface AlignmentCosts {
  /** The log likelihood lost for each phoneme of a skipped word. */
  skipCost: number;
  /** The log likelihood lost, against the best state, for each frame of filler. */
  fillerCost: number;
}

/** The best predecessor of each node from firstNode on, in one frame. */
interface Backpointers {
  firstNode: number;
  sources: Int32Array;
}

/**
 * Viterbi search over an alignment graph in which any word may be skipped. Only the words within
 * the beam are updated, so the time grows linearly with the length of the take.
 */
class ViterbiSearch {
  private readonly scores: Float64Array;
  private readonly sources: Int32Array;
  private readonly backpointers: Backpointers[] = [];
  private firstWord = 0;
  private lastWord = 0;
  private minScore: number;

  constructor(
    private readonly graph: AlignmentGraph,
    private readonly skipCost: number,
  ) {
    this.scores = new Float64Array(graph.nodes.length).fill(-Infinity, 1);
    this.sources = new Int32Array(graph.nodes.length);
    this.minScore = -BEAM_PHONEME_COUNT * skipCost;
  }

  advanceFrame(stateScores: Float32Array, gapScore: number): void {
    const { scores, sources } = this;
    const { nodes, gapIndexes, phonemeCounts } = this.graph;
    const firstNode = gapIndexes[this.firstWord];
    // The best path that can enter the current word, and the node in which it ends.
    let entryScore = -Infinity;
    let entryNode = 0;
    let index = firstNode;
    for (let word = this.firstWord; word <= this.lastWord || entryScore > this.minScore; word++) {
      const stayScore = scores[index];
      sources[index] = entryScore - GAP_ENTRY_COST > stayScore ? entryNode : index;
      scores[index] = Math.max(entryScore - GAP_ENTRY_COST, stayScore) + gapScore;
      if (stayScore > entryScore) {
        entryScore = stayScore;
        entryNode = index;
      }
      if (++index === nodes.length) break;

      let exitScore = entryScore - this.skipCost * phonemeCounts[word];
      let exitNode = entryNode;
      let precedingScore = -Infinity;
      for (; index < gapIndexes[word + 1]; index++) {
        const { state, startsWord, endsWord } = nodes[index];
        const ownScore = scores[index];
        const moveScore = startsWord ? entryScore : precedingScore;
        const moveSource = startsWord ? entryNode : index - 1;
        sources[index] = moveScore > ownScore ? moveSource : index;
        scores[index] = (moveScore > ownScore ? moveScore : ownScore) + stateScores[state];
        if (endsWord && ownScore > exitScore) {
          exitScore = ownScore;
          exitNode = index;
        }
        precedingScore = ownScore;
      }
      entryScore = exitScore;
      entryNode = exitNode;
    }
    this.backpointers.push({ firstNode, sources: sources.slice(firstNode, index) });
    this.pruneNodes(firstNode, index);
  }

  /** Returns the node index of each frame on the best path. */
  tracePath(): Int32Array {
    const path = new Int32Array(this.backpointers.length);
    let node = this.findFinalNode();
    for (let frame = path.length - 1; frame >= 0; frame--) {
      const { firstNode, sources } = this.backpointers[frame];
      path[frame] = node;
      node = sources[node - firstNode];
    }
    return path;
  }

  private pruneNodes(startNode: number, endNode: number): void {
    const { scores, graph } = this;
    let bestScore = -Infinity;
    for (let index = startNode; index < endNode; index++) {
      if (scores[index] > bestScore) bestScore = scores[index];
    }
    this.minScore = bestScore - BEAM_PHONEME_COUNT * this.skipCost;
    let firstNode = startNode;
    let lastNode = endNode - 1;
    while (scores[firstNode] < this.minScore) firstNode++;
    while (scores[lastNode] < this.minScore) lastNode--;
    scores.fill(-Infinity, startNode, firstNode).fill(-Infinity, lastNode + 1, endNode);
    this.firstWord = graph.nodes[firstNode].wordIndex;
    this.lastWord = graph.nodes[lastNode].wordIndex;
  }

  /** A path ends in a gap or at the end of a word, and pays for skipping the remaining words. */
  private findFinalNode(): number {
    const { nodes, gapIndexes, phonemeCounts } = this.graph;
    let bestScore = -Infinity;
    let bestNode = 0;
    for (const [index, { wordIndex, endsWord }] of nodes.entries()) {
      const isGap = index === gapIndexes[wordIndex];
      if ((isGap || endsWord) && this.scores[index] > bestScore) {
        bestScore = this.scores[index];
        bestNode = index;
      }
      if (isGap) bestScore -= this.skipCost * (phonemeCounts.at(wordIndex) ?? 0);
    }
    return bestNode;
  }
}

/** Returns the node index of each frame on the most likely path. */
export function findBestPath(
  graph: AlignmentGraph,
  stateScores: FrameMatrix,
  { skipCost, fillerCost }: AlignmentCosts,
): Int32Array {
  const search = new ViterbiSearch(graph, skipCost);
  for (let frame = 0; frame < stateScores.frameCount; frame++) {
    const scores = getFrameRow(stateScores, frame);
    search.advanceFrame(scores, Math.max(scores[SILENCE_STATE], -fillerCost));
  }
  return search.tracePath();
}
