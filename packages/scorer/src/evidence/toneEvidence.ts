import { isVowel } from '@cuebird/domain/sounds/inventories';
import { clamp, median, range } from 'es-toolkit';

import { type AlignedTake, getPronunciation } from '../alignment/alignTake';
import { getFrameRow } from '../features/frames';
import { type PitchTrack, toSemitones } from '../features/pitch';

const POINT_COUNT = 20;
/** A tone reaches its target late, often after the syllable's aligned end. */
const CARRY_OVER_FRAME_COUNT = 4;
/** The lowest mel bands show harmonics and creak where the pitch tracker fails. */
const LOW_BAND_COUNT = 20;

/** What the tone model knows about one Mandarin syllable. */
export interface ToneEvidence {
  /** The index of the syllable's final among the aligned phonemes. */
  phonemeIndex: number;
  acceptedTones: number[];
  /** In the layout that train_tone_model.py describes. They reveal nothing of the text. */
  features: number[];
}

/** Returns the pitch of every frame in semitones, interpolated across unvoiced frames. */
function interpolatePitch(pitchHz: number[]): number[] {
  const voicedFrames = range(pitchHz.length).filter((frame) => pitchHz[frame] > 0);
  if (voicedFrames.length === 0) return pitchHz;
  const centre = toSemitones(median(voicedFrames.map((frame) => pitchHz[frame])));
  let nextIndex = 0;
  return pitchHz.map((_, frame) => {
    if (voicedFrames[nextIndex] < frame && nextIndex < voicedFrames.length - 1) nextIndex++;
    const next = voicedFrames[nextIndex];
    const previous = voicedFrames[Math.max(nextIndex - 1, 0)];
    const share = clamp((frame - previous) / Math.max(next - previous, 1), 0, 1);
    return toSemitones(pitchHz[previous] + share * (pitchHz[next] - pitchHz[previous])) - centre;
  });
}

function sampleFrames(startFrame: number, endFrame: number): number[] {
  const step = (endFrame - startFrame) / POINT_COUNT;
  return range(POINT_COUNT).map((point) => Math.floor(startFrame + (point + 0.5) * step));
}

export function collectToneEvidence(take: AlignedTake, pitch: PitchTrack): ToneEvidence[] {
  const { logMel, levelsDb, speechLevelDb } = take.features;
  const phonemes = take.words.flatMap((word) => word.phonemes);
  const expected = take.words.flatMap((word) => getPronunciation(take, word));
  const syllables = expected.flatMap(({ tones }, phonemeIndex) => {
    if (tones === undefined) return [];
    const final = phonemes[phonemeIndex];
    const hasInitial = phonemeIndex > 0 && !isVowel('zh', expected[phonemeIndex - 1].phoneme);
    const { startFrame } = hasInitial ? phonemes[phonemeIndex - 1] : final;
    return { phonemeIndex, acceptedTones: tones, startFrame, final };
  });
  if (syllables.length === 0) return [];

  const semitones = interpolatePitch(pitch.pitchHz);
  return syllables.map(({ phonemeIndex, acceptedTones, startFrame, final }, index) => {
    const pauses = [
      startFrame - (syllables[index - 1]?.final.endFrame ?? -Infinity),
      (syllables.at(index + 1)?.startFrame ?? Infinity) - final.endFrame,
    ];
    const features = [
      ...pauses.map((frameCount) => Math.min(frameCount / 20, 1)),
      Math.log((final.endFrame - startFrame) / 25),
      Math.log((final.endFrame - final.startFrame) / 16),
    ];
    const endFrame = Math.min(final.endFrame + CARRY_OVER_FRAME_COUNT, logMel.frameCount);
    for (const frame of sampleFrames(startFrame, endFrame)) {
      features.push(semitones[frame], pitch.clarities[frame], levelsDb[frame] - speechLevelDb);
      const bands = getFrameRow(logMel, frame);
      for (let band = 0; band < LOW_BAND_COUNT; band++) features.push(bands[band]);
    }
    return { phonemeIndex, acceptedTones, features };
  });
}
