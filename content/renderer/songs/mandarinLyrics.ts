import { concatenateAudio, createSilence } from '../audio/samples';
import {
  listPinyinSyllables,
  loadSyllableRecording,
  type SyllableRecording,
} from '../voices/mandarinSyllables';
import { alignPhones, type Phone } from './alignPhones';
import type { LyricEngine } from './lyricEngine';

/** Shares of a recording's voiced part. Only the nucleus is held for the length of the note. */
const GLIDE_SHARE = 0.25;
const NUCLEUS_SHARE = 0.35;
const CODA_SHARE = 1 - GLIDE_SHARE - NUCLEUS_SHARE;

function splitRecording({ initialMs, voicedMs }: SyllableRecording): Phone[] {
  return [
    { durationMs: initialMs + voicedMs * GLIDE_SHARE, isNucleus: false },
    { durationMs: voicedMs * NUCLEUS_SHARE, isNucleus: true },
    { durationMs: voicedMs * CODA_SHARE, isNucleus: false },
  ];
}

export const mandarinLyricEngine: LyricEngine = {
  countSyllables: (word) => listPinyinSyllables(word).length,

  async speakLyrics(words, { syllables }) {
    const recordings = await Promise.all(
      words.flatMap(listPinyinSyllables).map(loadSyllableRecording),
    );
    const phones = recordings.flatMap(splitRecording);
    const boundariesMs = [...alignPhones(phones, syllables), syllables[syllables.length - 1].endMs];
    const silenceMs = boundariesMs[0];
    return {
      samples: concatenateAudio([
        createSilence(silenceMs),
        ...recordings.map((recording) => recording.samples),
      ]),
      segments: [
        { sourceMs: silenceMs, targetMs: silenceMs },
        ...phones.map((phone, index) => ({
          sourceMs: phone.durationMs,
          targetMs: boundariesMs[index + 1] - boundariesMs[index],
        })),
      ],
    };
  },
};
