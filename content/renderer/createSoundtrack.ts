import type { CefrLevel } from '@cuebird/domain/languages';
import type { LineReference } from '@cuebird/scorer/lineReference';

import { synthesizeAmbience } from './ambience/synthesizeAmbience';
import { applyFades, getDurationMs, mixAudio, type TimedAudio } from './audio/samples';
import type { ItemScript } from './scripts/itemScript';
import { singSong } from './songs/singSong';
import { synthesizeBacking } from './songs/synthesizeBacking';
import { synthesizeSpeech } from './voices/synthesizeSpeech';

const PACING_MS = {
  clip: { leadIn: 1280, gap: 720, tail: 1000 },
  episode: { leadIn: 700, gap: 720, tail: 1200 },
};
/** Silence inside each line's range, so that an inexact seek or pause cuts off no speech. */
const LINE_MARGIN_MS = { before: 80, after: 120 };
const BACKGROUND_FADE_MS = { in: 20, out: 700 };
const LEVEL_SPEEDS: Record<CefrLevel, number> = {
  A1: 0.9,
  A2: 0.93,
  B1: 0.97,
  B2: 1,
  C1: 1,
  C2: 1,
};

export interface VoicedLine extends TimedAudio {
  endMs: number;
  /** Known only for a sung line. Times are relative to startMs. */
  wordTimings?: LineReference['wordTimings'];
}

export interface Soundtrack {
  durationMs: number;
  /** In the order of listLines. */
  lines: VoicedLine[];
  voices: Float32Array;
  background: Float32Array;
  fullMix: Float32Array;
}

async function speakLines(script: ItemScript): Promise<VoicedLine[]> {
  const { leadIn, gap } = PACING_MS[script.type];
  const lines: VoicedLine[] = [];
  let earliestStartMs = leadIn;
  for (const line of script.spokenLines) {
    const speed = LEVEL_SPEEDS[script.level];
    const speech = await synthesizeSpeech({ ...line, lang: script.lang, speed });
    const durationMs =
      LINE_MARGIN_MS.before + Math.ceil(getDurationMs(speech)) + LINE_MARGIN_MS.after;
    const startMs = earliestStartMs + line.pauseMs;
    const samples = mixAudio([{ samples: speech, startMs: LINE_MARGIN_MS.before }], durationMs);
    lines.push({ samples, startMs, endMs: startMs + durationMs });
    earliestStartMs = startMs + durationMs + gap;
  }
  return lines;
}

export async function createSoundtrack(script: ItemScript): Promise<Soundtrack> {
  const lines = await speakLines(script);
  const backgroundLayers: TimedAudio[] = [];
  const lastSpokenLine = lines.at(-1);
  let durationMs = lastSpokenLine ? lastSpokenLine.endMs + PACING_MS[script.type].tail : 0;

  if (script.song) {
    const songStartMs = durationMs;
    const backing = await synthesizeBacking(script.song);
    lines.push(...(await singSong(script.song, script.lang, songStartMs)));
    backgroundLayers.push({ samples: backing, startMs: songStartMs });
    durationMs += Math.round(getDurationMs(backing));
  }
  if (script.ambience) {
    const samples = synthesizeAmbience(script.ambience, durationMs, script.id);
    backgroundLayers.push({ samples, startMs: 0 });
  }

  const background = applyFades(
    mixAudio(backgroundLayers, durationMs),
    BACKGROUND_FADE_MS.in,
    BACKGROUND_FADE_MS.out,
  );
  return {
    durationMs,
    lines,
    voices: mixAudio(lines, durationMs),
    background,
    fullMix: mixAudio([...lines, { samples: background, startMs: 0 }], durationMs),
  };
}
