import { getStudyLanguage, type LearningLanguage } from '@cuebird/domain/languages';
import type { LineReference } from '@cuebird/scorer/lineReference';
import type { PreparedText } from '@cuebird/scorer/text/preparedText';
import { prepareText } from '@cuebird/scorer/text/prepareText';
import { clamp, sum } from 'es-toolkit';

import { cacheAudio } from '../audio/cacheAudio';
import { measureLevelDb, normalizeLoudness, toGain } from '../audio/levels';
import { applyFades, SAMPLE_RATE_HZ, sliceAudio } from '../audio/samples';
import type { VoicedLine } from '../createSoundtrack';
import type { Song } from '../scripts/scriptSchemas';
import { interpolateCurve, type CurvePoint } from '../tools/interpolateCurve';
import { imposeProsody } from '../voices/praat';
import { VOICE_LEVEL_DB } from '../voices/synthesizeSpeech';
import { getVoice, shiftPitchHz, type Voice } from '../voices/voice';
import { alignLyrics } from './alignLyrics';
import { englishLyricEngine, japaneseLyricEngine } from './htsLyrics';
import type { LyricEngine } from './lyricEngine';
import { mandarinLyricEngine } from './mandarinLyrics';
import { timeLines, type SungLine, type TimedNote } from './timeMelody';

const LYRIC_ENGINES = { en: englishLyricEngine, ja: japaneseLyricEngine, zh: mandarinLyricEngine };

const A4 = { midiNumber: 69, pitchHz: 440 };
const PORTAMENTO_MS = 50;
const VIBRATO = { delayMs: 280, riseMs: 300, periodMs: 180, semitones: 0.25 };
const MAX_LEVEL_CORRECTION_DB = 8;
const FADE_MS = { in: 5, out: 40 };
/** A song has no pauses and a backing track, so this makes it as loud as speech. */
const SINGING_LEVEL_DB = VOICE_LEVEL_DB - 1.5;

function getLyricEngine({ lang }: PreparedText): LyricEngine {
  return LYRIC_ENGINES[getStudyLanguage(lang)];
}

function getMelodyPitchHz(notes: TimedNote[], timeMs: number): number {
  const curve = notes.flatMap(({ startMs, endMs, midiNumber }): CurvePoint[] => [
    [startMs, midiNumber],
    [endMs - PORTAMENTO_MS, midiNumber],
  ]);
  const heldMs = timeMs - (notes.findLast((note) => note.startMs <= timeMs) ?? notes[0]).startMs;
  const depth = VIBRATO.semitones * clamp((heldMs - VIBRATO.delayMs) / VIBRATO.riseMs, 0, 1);
  const vibrato = depth * Math.sin((2 * Math.PI * heldMs) / VIBRATO.periodMs);
  return shiftPitchHz(A4.pitchHz, interpolateCurve(curve, timeMs) + vibrato - A4.midiNumber);
}

/** Speech weakens unstressed and final syllables, whereas a singer sustains every note. */
function equalizeSyllables(samples: Float32Array, { syllables }: SungLine): Float32Array {
  const lineLevelDb = measureLevelDb(samples);
  const gainCurve = syllables.flatMap(({ startMs, endMs }): CurvePoint[] => {
    const middleMs = (startMs + endMs) / 2;
    const correctionDb = lineLevelDb - measureLevelDb(sliceAudio(samples, startMs, middleMs));
    const gain = toGain(clamp(correctionDb, -MAX_LEVEL_CORRECTION_DB, MAX_LEVEL_CORRECTION_DB));
    return [
      [startMs, gain],
      [middleMs, gain],
    ];
  });
  return samples.map(
    (sample, index) => sample * interpolateCurve(gainCurve, (index * 1000) / SAMPLE_RATE_HZ),
  );
}

function singLine(lyrics: PreparedText, line: SungLine, voice: Voice): Promise<Float32Array> {
  return cacheAudio([lyrics, line.syllables, voice], async () => {
    const spokenLyrics = await getLyricEngine(lyrics).speakLyrics(lyrics.words, voice);
    const { samples, segments } = alignLyrics(spokenLyrics, line.syllables);
    const notes = line.syllables.flatMap((syllable) => syllable.notes);
    const getPitchHz = (timeMs: number): number => getMelodyPitchHz(notes, timeMs);
    const singing = await imposeProsody(samples, voice, { segments, getPitchHz });
    const faded = applyFades(equalizeSyllables(singing, line), FADE_MS.in, FADE_MS.out);
    return normalizeLoudness(faded, SINGING_LEVEL_DB);
  });
}

/** Returns the time of each word, from the start of its first note to the end of its last. */
export function timeWords(
  lyrics: PreparedText,
  { syllables }: SungLine,
): LineReference['wordTimings'] {
  const syllableCounts = lyrics.words.map(getLyricEngine(lyrics).countSyllables);
  if (sum(syllableCounts) !== syllables.length) {
    throw new RangeError(
      `"${lyrics.text}" has ${sum(syllableCounts)} syllables, but its melody has ${syllables.length}`,
    );
  }
  return lyrics.words.map(({ startOffset, endOffset }, wordIndex) => {
    const firstIndex = sum(syllableCounts.slice(0, wordIndex));
    const { startMs } = syllables[firstIndex];
    const { endMs } = syllables[firstIndex + syllableCounts[wordIndex] - 1];
    return { startMs, endMs, startOffset, endOffset };
  });
}

/** Of the English sources, only slt accepts the phone durations that singing needs. */
function getSingingVoice(song: Song, lang: LearningLanguage): Voice {
  const voice = getVoice(lang, song.singer);
  return getStudyLanguage(lang) === 'en' ? { ...voice, source: 'slt' } : voice;
}

/** Returns the sung lines of a song whose introduction starts at songStartMs. */
export async function singSong(
  song: Song,
  lang: LearningLanguage,
  songStartMs: number,
): Promise<VoicedLine[]> {
  const voicedLines: VoicedLine[] = [];
  for (const [index, line] of timeLines(song).entries()) {
    const lyrics = await prepareText(song.lines[index].text, lang, song.lines[index].readings);
    const wordTimings = timeWords(lyrics, line);
    const samples = await singLine(lyrics, line, getSingingVoice(song, lang));
    const startMs = songStartMs + line.startMs;
    voicedLines.push({ samples, startMs, endMs: startMs + line.durationMs, wordTimings });
  }
  return voicedLines;
}
