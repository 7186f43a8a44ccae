import type { TimeRange } from '@cuebird/domain/scoring/assessment';
import { range } from 'es-toolkit';

import type { AlignedTake } from '../alignment/alignTake';
import { isSpeechFrame } from '../alignment/foreground';
import { toTimeRange } from '../features/extractFeatures';
import type { FrameRange } from '../features/frames';
import type { PitchTrack } from '../features/pitch';

const MIN_RUN_FRAME_COUNT = 8;
const MIN_VOICED_FRAME_COUNT = 3;
/** How far the acoustic edge of speech may lie from the model's. */
const EDGE_SEARCH_FRAME_COUNT = 8;

/** Returns the runs of frames that the acoustic model hears as speech and that have a voice. */
export function findSpeechRuns({ stateScores }: AlignedTake, pitch: PitchTrack): FrameRange[] {
  const runs: FrameRange[] = [];
  let startFrame = 0;
  for (let frame = 0; frame <= stateScores.frameCount; frame++) {
    if (isSpeechFrame(stateScores, frame)) continue;
    if (frame - startFrame >= MIN_RUN_FRAME_COUNT) runs.push({ startFrame, endFrame: frame });
    startFrame = frame + 1;
  }
  return runs.filter((run) => {
    const voiced = pitch.pitchHz.slice(run.startFrame, run.endFrame).filter((hz) => hz > 0);
    return voiced.length >= MIN_VOICED_FRAME_COUNT;
  });
}

/** Returns the time that covers all of parts, with each edge moved to where sound starts or stops. */
export function findSpeechRange({ features }: AlignedTake, parts: FrameRange[]): TimeRange {
  const startFrame = Math.min(...parts.map((part) => part.startFrame));
  const endFrame = Math.max(...parts.map((part) => part.endFrame));
  const isAudible = (frame: number): boolean => features.levelsDb[frame] >= features.audibleLevelDb;
  // Two frames in a row, since noise can exceed the threshold for one.
  const audibleFrames = range(
    startFrame - EDGE_SEARCH_FRAME_COUNT,
    endFrame + EDGE_SEARCH_FRAME_COUNT,
  ).filter((frame) => isAudible(frame) && isAudible(frame + 1));
  return toTimeRange(features, {
    startFrame: Math.min(audibleFrames.at(0) ?? startFrame, startFrame + EDGE_SEARCH_FRAME_COUNT),
    endFrame: Math.max((audibleFrames.at(-1) ?? 0) + 2, endFrame),
  });
}
