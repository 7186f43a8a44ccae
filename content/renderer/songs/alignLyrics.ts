import { maxBy, range, sumBy } from 'es-toolkit';

import { applyBandPass, type FrequencyBand } from '../audio/filters';
import { measureLevelDb } from '../audio/levels';
import { concatenateAudio, createSilence, sliceAudio } from '../audio/samples';
import type { TimeSegment } from '../voices/praat';
import type { Phone, SpokenLyrics } from './lyricEngine';

/** The part of a vowel that is held. Its transitions keep the pace of speech. */
const HELD_SHARE = 0.35;
/** Where the held part may start. It is never last, since a diphthong is held on its first half. */
const HOLD_START_SHARES = range(1, 11).map((step) => step / 20);
const FORMANT_BAND: FrequencyBand = [350, 3500];
/** The largest part of a note that the sounds after its held part may take. */
const MAX_TRANSITION_SHARE = 0.6;
const MIN_LEADING_SILENCE_MS = 20;

interface NoteRange {
  startMs: number;
  endMs: number;
}

function sumDurationsMs(phones: Phone[]): number {
  return sumBy(phones, (phone) => phone.durationMs);
}

/** Narrows each nucleus to its loudest part, so that no glottal stop or decay is held. */
function narrowNuclei({ samples, phones }: SpokenLyrics): Phone[] {
  const formants = applyBandPass(samples, FORMANT_BAND);
  return phones.flatMap((phone, index) => {
    if (!phone.isNucleus) return phone;
    const startMs = sumDurationsMs(phones.slice(0, index));
    const heldMs = phone.durationMs * HELD_SHARE;
    const measureHeldPart = (offsetMs: number): number =>
      measureLevelDb(sliceAudio(formants, startMs + offsetMs, startMs + offsetMs + heldMs));
    const offsetsMs = HOLD_START_SHARES.map((share) => share * phone.durationMs);
    const attackMs = maxBy(offsetsMs, measureHeldPart) ?? 0;
    return [
      { durationMs: attackMs, isNucleus: false },
      { durationMs: heldMs, isNucleus: true },
      { durationMs: phone.durationMs - attackMs - heldMs, isNucleus: false },
    ];
  });
}

/**
 * Returns the lyrics with the time mapping that starts each vowel on its note. Consonants take
 * their time from the end of the previous note, as a singer's do.
 */
export function alignLyrics(
  lyrics: SpokenLyrics,
  syllables: NoteRange[],
): { samples: Float32Array; segments: TimeSegment[] } {
  const phones = narrowNuclei(lyrics);
  const nucleusIndices = [...phones.keys()].filter((index) => phones[index].isNucleus);
  if (nucleusIndices.length !== syllables.length) {
    throw new RangeError(
      `lyrics has ${nucleusIndices.length} vowels, but syllables has ${syllables.length} entries`,
    );
  }

  const onsetMs = sumDurationsMs(phones.slice(0, nucleusIndices[0]));
  const silenceMs = Math.max(MIN_LEADING_SILENCE_MS, syllables[0].startMs - onsetMs);
  const syllableSegments = nucleusIndices.flatMap((phoneIndex, index): TimeSegment[] => {
    const { startMs, endMs } = syllables[index];
    const noteMs = (syllables.at(index + 1)?.startMs ?? endMs) - startMs;
    const transitionMs = sumDurationsMs(phones.slice(phoneIndex + 1, nucleusIndices.at(index + 1)));
    const sungTransitionMs = Math.min(transitionMs, noteMs * MAX_TRANSITION_SHARE);
    return [
      { sourceMs: phones[phoneIndex].durationMs, targetMs: noteMs - sungTransitionMs },
      { sourceMs: transitionMs, targetMs: sungTransitionMs },
    ];
  });

  return {
    samples: concatenateAudio([createSilence(silenceMs), lyrics.samples]),
    segments: [
      { sourceMs: silenceMs, targetMs: silenceMs },
      { sourceMs: onsetMs, targetMs: syllables[0].startMs - silenceMs },
      ...syllableSegments,
    ],
  };
}
