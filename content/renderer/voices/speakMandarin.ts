import { NEUTRAL_TONE } from '@cuebird/scorer/text/mandarin/pinyin';
import type { PreparedWord } from '@cuebird/scorer/text/preparedText';
import { prepareText } from '@cuebird/scorer/text/prepareText';
import { sumBy } from 'es-toolkit';

import { concatenateAudio, createSilence } from '../audio/samples';
import { interpolateCurve, type CurvePoint } from '../tools/interpolateCurve';
import { listPinyinSyllables, loadSyllableRecording } from './mandarinSyllables';
import { imposeProsody, type TimeSegment } from './praat';
import { shiftPitchHz, type Utterance } from './voice';

const BASE_PITCH_HZ = 130;
/** Semitones from the speaker's median, at each of CONTOUR_POSITIONS of the voiced part. */
const TONE_CONTOURS: Record<number, number[]> = {
  1: [3.5, 3.5, 3.5],
  2: [-1.5, -1, 3.5],
  3: [-2, -4.5, -5],
  4: [4.5, 2, -3.5],
  [NEUTRAL_TONE]: [0, -1.5, -2.5],
};
const PHRASE_FINAL_THIRD_TONE_CONTOUR = [-2.5, -5.5, -3];
const NEUTRAL_AFTER_THIRD_TONE_CONTOUR = [-1, 0.5, 1];
const CONTOUR_POSITIONS = [0.15, 0.5, 0.9];
/** Pitch falls by this much from the first syllable of a line to the last. */
const DECLINATION_SEMITONES = 1.5;

const VOICED_MS = { full: 200, neutral: 135 };
const MAX_INITIAL_MS = 110;
const PHRASE_FINAL_LENGTHENING = 1.3;
const PHRASE_PAUSE_MS = 280;
const NEUTRAL_TONE_GAIN = 0.7;

interface Syllable {
  pinyin: string;
  /** After sandhi. */
  tone: number;
  endsPhrase: boolean;
}

function listSyllables(word: PreparedWord): Syllable[] {
  const tones = word.pronunciations[0].flatMap((phoneme) => phoneme.tones?.[0] ?? []);
  return listPinyinSyllables(word).map((pinyin, index) => ({
    pinyin,
    tone: tones[index],
    endsPhrase: word.endsPhrase && index === tones.length - 1,
  }));
}

function chooseContour({ tone, endsPhrase }: Syllable, previous: Syllable | undefined): number[] {
  if (tone === 3 && endsPhrase) return PHRASE_FINAL_THIRD_TONE_CONTOUR;
  if (tone === NEUTRAL_TONE && previous?.tone === 3) return NEUTRAL_AFTER_THIRD_TONE_CONTOUR;
  return TONE_CONTOURS[tone];
}

function getVoicedMs({ tone, endsPhrase }: Syllable): number {
  const voicedMs = tone === NEUTRAL_TONE ? VOICED_MS.neutral : VOICED_MS.full;
  return endsPhrase ? voicedMs * PHRASE_FINAL_LENGTHENING : voicedMs;
}

/** Joins recorded syllables and gives them the durations and tones of connected speech. */
export async function speakMandarin(utterance: Utterance): Promise<Float32Array> {
  const { words } = await prepareText(utterance.text, 'zh', utterance.readings);
  const syllables = words.flatMap(listSyllables);
  const parts: Float32Array[] = [];
  const segments: TimeSegment[] = [];
  const semitoneCurve: CurvePoint[] = [];

  for (const [index, syllable] of syllables.entries()) {
    const { samples, initialMs, voicedMs } = await loadSyllableRecording(syllable.pinyin);
    const gain = syllable.tone === NEUTRAL_TONE ? NEUTRAL_TONE_GAIN : 1;
    parts.push(samples.map((sample) => sample * gain));
    segments.push({ sourceMs: initialMs, targetMs: Math.min(initialMs, MAX_INITIAL_MS) });

    const voicedStartMs = sumBy(segments, (segment) => segment.targetMs);
    const targetMs = getVoicedMs(syllable) / utterance.speed;
    const declination = DECLINATION_SEMITONES * (0.5 - index / syllables.length);
    segments.push({ sourceMs: voicedMs, targetMs });
    semitoneCurve.push(
      ...chooseContour(syllable, syllables[index - 1]).map((semitones, pointIndex): CurvePoint => [
        voicedStartMs + CONTOUR_POSITIONS[pointIndex] * targetMs,
        utterance.semitones + declination + semitones * utterance.pitchRange,
      ]),
    );

    if (syllable.endsPhrase) {
      parts.push(createSilence(PHRASE_PAUSE_MS));
      segments.push({ sourceMs: PHRASE_PAUSE_MS, targetMs: PHRASE_PAUSE_MS });
    }
  }

  return imposeProsody(concatenateAudio(parts), utterance, {
    segments,
    getPitchHz: (timeMs) => shiftPitchHz(BASE_PITCH_HZ, interpolateCurve(semitoneCurve, timeMs)),
  });
}
