import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PreparedWord } from '@cuebird/scorer/text/preparedText';
import { pinyinToZhuyin } from 'pinyin-zhuyin';

import { readAudioFile } from '../audio/audioFiles';
import { cacheAudio } from '../audio/cacheAudio';
import { applyBandPass, type FrequencyBand } from '../audio/filters';
import {
  LEVEL_FRAME_MS,
  measureFrameLevelsDb,
  normalizeLoudness,
  trimSilence,
} from '../audio/levels';
import { applyFades, concatenateAudio, getDurationMs, sliceAudio } from '../audio/samples';

const RECORDINGS_DIRECTORY = '/usr/share/gcin-voice/ogg';
/** The female recordings (5.ogg) are cut off at 0.3 s, before a final's -n, -ng, -i or -u. */
const RECORDING_FILE_NAME = '3.ogg';
/** Directory suffixes of tones 1, 2, 4, neutral and 3. The later ones end in creak. */
const TONE_SUFFIXES = ['', '2', '4', '1', '3'];

const SPEECH_BAND: FrequencyBand = [85, 11_000];
const VOICING_BAND: FrequencyBand = [110, 600];
const VOICING_RANGE_DB = 12;
const TRIM_RANGE_DB = { start: 34, end: 22 };
/** The weight of the first difference, which lifts the recordings' weak treble. */
const TREBLE_BOOST = 0.8;
const SYLLABLE_LEVEL_DB = -22;
const FADE_MS = { in: 3, out: 8 };
/** The initials c, ch, q, s, sh and x, whose frication lasts at least MIN_SIBILANT_MS. */
const SIBILANT_PATTERN = /^[cqsx]/;
const MIN_SIBILANT_MS = 80;
const TYPICAL_SIBILANT_MS = 130;
const SIBILANT_BAND: FrequencyBand = [1500, 11_000];

export interface SyllableRecording {
  samples: Float32Array;
  /** The duration of the voiceless initial; 0 when the syllable is voiced throughout. */
  initialMs: number;
  voicedMs: number;
}

/** Returns the tone-marked pinyin of each syllable of word. */
export function listPinyinSyllables(word: PreparedWord): string[] {
  return word.reading?.split(' ') ?? [];
}

function findRecordingPath(pinyin: string): string {
  const zhuyin = pinyinToZhuyin(pinyin).replace(/[ˊˇˋ˙]/g, '');
  const recordingPath = TONE_SUFFIXES.map((suffix) =>
    path.join(RECORDINGS_DIRECTORY, zhuyin + suffix, RECORDING_FILE_NAME),
  ).find(existsSync);
  if (!recordingPath) throw new Error(`${RECORDINGS_DIRECTORY} has no recording of "${pinyin}"`);
  return recordingPath;
}

async function readRecording(recordingPath: string): Promise<Float32Array> {
  const filtered = applyBandPass(await readAudioFile(recordingPath), SPEECH_BAND);
  const equalized = filtered.map(
    (sample, index) => sample + TREBLE_BOOST * (sample - (filtered[index - 1] ?? 0)),
  );
  const trimmed = trimSilence(equalized, TRIM_RANGE_DB.start, TRIM_RANGE_DB.end);
  return normalizeLoudness(applyFades(trimmed, FADE_MS.in, FADE_MS.out), SYLLABLE_LEVEL_DB);
}

/** Breath on the microphone makes some sibilants rumble, which is then mistaken for voicing. */
function removeBreathNoise(samples: Float32Array): SyllableRecording {
  const initial = applyBandPass(sliceAudio(samples, 0, TYPICAL_SIBILANT_MS), SIBILANT_BAND);
  const final = samples.slice(initial.length);
  return {
    samples: concatenateAudio([initial, final]),
    initialMs: TYPICAL_SIBILANT_MS,
    voicedMs: getDurationMs(final),
  };
}

/** Loads a human recording of the syllable in any tone. The caller imposes the pitch. */
export async function loadSyllableRecording(pinyin: string): Promise<SyllableRecording> {
  const recordingPath = findRecordingPath(pinyin);
  const samples = await cacheAudio(recordingPath, () => readRecording(recordingPath));
  const levelsDb = measureFrameLevelsDb(applyBandPass(samples, VOICING_BAND));
  const thresholdDb = Math.max(...levelsDb) - VOICING_RANGE_DB;
  const initialMs = levelsDb.findIndex((levelDb) => levelDb > thresholdDb) * LEVEL_FRAME_MS;
  if (SIBILANT_PATTERN.test(pinyin) && initialMs < MIN_SIBILANT_MS)
    return removeBreathNoise(samples);
  return { samples, initialMs, voicedMs: getDurationMs(samples) - initialMs };
}
