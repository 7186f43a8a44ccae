import { range } from 'es-toolkit';

import type { Song } from '../scripts/scriptSchemas';
import { getTempo, timeNotes, type TimedNote } from './timeMelody';

// General MIDI program numbers, counted from 0.
const INSTRUMENT_PROGRAMS: Record<Song['instrument'], number> = {
  piano: 0,
  musicBox: 10,
  guitar: 24,
  harp: 46,
  koto: 107,
};
const BASS_PROGRAM = 32;
const STRINGS_PROGRAM = 49;
const FLUTE_PROGRAM = 73;

const LOWEST_BASS_NOTE = 36;
const LOWEST_CHORD_NOTE = 53;
/** Indices into a chord's notes, one for each half beat. */
const ARPEGGIO_PATTERN = [0, 1, 2, 3, 2, 1, 2, 1];

export interface Part {
  program: number;
  velocity: number;
  notes: TimedNote[];
}

interface TimedChord {
  startMs: number;
  endMs: number;
  bassNumber: number;
  /** Ascending, with the lowest note repeated an octave higher. */
  midiNumbers: number[];
}

function findNoteAbove(lowestNumber: number, pitchClass: number): number {
  return pitchClass + 12 * Math.ceil((lowestNumber - pitchClass) / 12);
}

function timeChords(song: Song): TimedChord[] {
  const barMs = getTempo(song).beatMs * song.beatsPerBar;
  return song.chords.flatMap((bar, barIndex) =>
    bar.map((pitchClasses, chordIndex) => {
      const midiNumbers = pitchClasses
        .map((pitchClass) => findNoteAbove(LOWEST_CHORD_NOTE, pitchClass + song.transpose))
        .sort((first, second) => first - second);
      return {
        startMs: (barIndex + chordIndex / bar.length) * barMs,
        endMs: (barIndex + (chordIndex + 1) / bar.length) * barMs,
        bassNumber: findNoteAbove(LOWEST_BASS_NOTE, pitchClasses[0] + song.transpose),
        midiNumbers: [...midiNumbers, midiNumbers[0] + 12],
      };
    }),
  );
}

function holdChord({ startMs, endMs, midiNumbers }: TimedChord): TimedNote[] {
  return midiNumbers.map((midiNumber) => ({ midiNumber, startMs, endMs }));
}

function arpeggiateChord({ startMs, endMs, midiNumbers }: TimedChord, stepMs: number): TimedNote[] {
  return range(Math.round((endMs - startMs) / stepMs)).map((stepIndex) => ({
    midiNumber: midiNumbers[ARPEGGIO_PATTERN[stepIndex]],
    startMs: startMs + stepIndex * stepMs,
    endMs: startMs + (stepIndex + 1) * stepMs,
  }));
}

/** Returns arpeggios, bass, strings, and a quiet flute that gives a learner the melody. */
export function arrangeBacking(song: Song): Part[] {
  const chords = timeChords(song);
  const stepMs = getTempo(song).beatMs / 2;
  const arpeggios = chords.flatMap((chord, index) =>
    index === chords.length - 1 ? holdChord(chord) : arpeggiateChord(chord, stepMs),
  );
  const bassNotes = chords.map((chord) => ({ ...chord, midiNumber: chord.bassNumber }));
  const guideNotes = timeNotes(song)
    .flat(2)
    .map((note) => ({ ...note, midiNumber: note.midiNumber + 12 }));
  return [
    { program: INSTRUMENT_PROGRAMS[song.instrument], velocity: 80, notes: arpeggios },
    { program: BASS_PROGRAM, velocity: 66, notes: bassNotes },
    { program: STRINGS_PROGRAM, velocity: 38, notes: chords.flatMap(holdChord) },
    { program: FLUTE_PROGRAM, velocity: 46, notes: guideNotes },
  ];
}
