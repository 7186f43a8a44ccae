import { range } from 'es-toolkit';
import seedrandom from 'seedrandom';

import type { MouthShape, Shot } from '../../artwork/shot';
import { sliceAudio } from '../audio/samples';
import type { Soundtrack } from '../createSoundtrack';
import { listLines, type ClipScript } from '../scripts/itemScript';
import { composeLineShots } from './composeShots';
import { detectMouthShapes } from './detectMouthShapes';

/** 12.5 frames a second, the rate of hand-drawn animation. */
export const FRAME_MS = 80;
const CUT_LEAD_MS = 240;
const BLINK_INTERVAL_FRAME_COUNT = 45;
const BLINK_FRAME_COUNT = 2;

export interface Animation {
  frames: Shot[];
  /** The index of the frame on which each line's shot begins. */
  cutFrameIndices: number[];
}

type VoiceTimeline = Pick<Soundtrack, 'durationMs' | 'lines' | 'voices'>;

function toFrameIndex(timeMs: number): number {
  return Math.floor(timeMs / FRAME_MS);
}

/** Players rest on the first and last frames of the clip and of each line, so no blink is there. */
function scheduleBlinks(seed: string, { durationMs, lines }: VoiceTimeline): Set<number> {
  const getRandom = seedrandom.alea(seed);
  const stillTimesMs = [0, durationMs, ...lines.flatMap((line) => [line.startMs, line.endMs])];
  const isNearStill = (frameIndex: number): boolean =>
    stillTimesMs.some((timeMs) => Math.abs(toFrameIndex(timeMs) - frameIndex) <= BLINK_FRAME_COUNT);
  return new Set(
    range(0, toFrameIndex(durationMs), BLINK_INTERVAL_FRAME_COUNT)
      .map((frameIndex) => frameIndex + Math.floor(getRandom() * BLINK_INTERVAL_FRAME_COUNT))
      .filter((frameIndex) => !isNearStill(frameIndex))
      .flatMap((frameIndex) => range(frameIndex, frameIndex + BLINK_FRAME_COUNT)),
  );
}

function mapMouthShapes({ lines, voices }: VoiceTimeline): Map<number, MouthShape> {
  return new Map(
    lines.flatMap(({ startMs, endMs }) => {
      const startIndex = toFrameIndex(startMs);
      const shapes = detectMouthShapes(sliceAudio(voices, startIndex * FRAME_MS, endMs), FRAME_MS);
      return shapes.map((shape, offset) => [startIndex + offset, shape] as const);
    }),
  );
}

/** Returns the shot of every video frame. */
export function animateClip(script: ClipScript, timeline: VoiceTimeline): Animation {
  const speakers = listLines(script).map((line) => line.speaker);
  const lineShots = composeLineShots(script);
  const mouthShapes = mapMouthShapes(timeline);
  const blinks = script.cast.map((id) => scheduleBlinks(`${script.id} ${id}`, timeline));
  const cutFrameIndices = timeline.lines.map(({ startMs }, lineIndex) => {
    const previousEndMs = lineIndex === 0 ? 0 : timeline.lines[lineIndex - 1].endMs;
    return toFrameIndex(Math.max(startMs - CUT_LEAD_MS, previousEndMs));
  });

  const frames = range(Math.ceil(timeline.durationMs / FRAME_MS)).map((frameIndex): Shot => {
    const lineIndex = Math.max(
      0,
      cutFrameIndices.findLastIndex((cutIndex) => cutIndex <= frameIndex),
    );
    const mouth = mouthShapes.get(frameIndex) ?? 'closed';
    return {
      ...lineShots[lineIndex],
      characters: lineShots[lineIndex].characters.map((pose, castIndex) => ({
        ...pose,
        mouth: pose.id === speakers[lineIndex] ? mouth : 'closed',
        isBlinking: blinks[castIndex].has(frameIndex),
      })),
    };
  });
  return { frames, cutFrameIndices };
}
