import { concatenateAudio } from '../audio/samples';
import { listPinyinSyllables, loadSyllableRecording } from '../voices/mandarinSyllables';
import type { LyricEngine } from './lyricEngine';

export const mandarinLyricEngine: LyricEngine = {
  countSyllables: (word) => listPinyinSyllables(word).length,

  async speakLyrics(words) {
    const recordings = await Promise.all(
      words.flatMap(listPinyinSyllables).map(loadSyllableRecording),
    );
    return {
      samples: concatenateAudio(recordings.map((recording) => recording.samples)),
      phones: recordings.flatMap(({ initialMs, voicedMs }) => [
        { durationMs: initialMs, isNucleus: false },
        { durationMs: voicedMs, isNucleus: true },
      ]),
    };
  },
};
