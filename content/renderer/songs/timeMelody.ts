import type { Tempo } from '@cuebird/domain/clips/clip';

import type { Song } from '../scripts/scriptSchemas';

/** Time before a line's first note, for the consonants that precede its vowel. */
const LINE_LEAD_MS = 200;
/** The least time between the end of one line and the start of the next. */
const MIN_LINE_GAP_MS = 20;
/** Silence after a line's last note, inside the line's range. */
const LINE_TAIL_MS = 60;

export interface TimedNote {
  midiNumber: number;
  startMs: number;
  endMs: number;
}

/** The vowel starts at startMs. Its notes are contiguous. */
export interface SungSyllable {
  startMs: number;
  endMs: number;
  notes: TimedNote[];
}

export interface SungLine {
  /** Relative to the start of the song. */
  startMs: number;
  durationMs: number;
  /** Times are relative to the start of the line. */
  syllables: SungSyllable[];
}

export function getTempo(song: Song): Tempo {
  return { beatMs: 60_000 / song.beatsPerMinute, beatsPerBar: song.beatsPerBar };
}

/** Returns the notes of each syllable of each line, with times relative to the song. */
export function timeNotes(song: Song): TimedNote[][][] {
  const { beatMs } = getTempo(song);
  let elapsedBeats = song.introBeats;
  return song.lines.map(({ melody }) =>
    melody
      .map((notes) =>
        notes.flatMap(({ midiNumber, beatCount }) => {
          const startMs = Math.round(elapsedBeats * beatMs);
          elapsedBeats += beatCount;
          if (midiNumber === null) return [];
          const endMs = Math.round(elapsedBeats * beatMs);
          return { midiNumber: midiNumber + song.transpose, startMs, endMs };
        }),
      )
      .filter((notes) => notes.length > 0),
  );
}

/** Splits the melody into lines that do not overlap, shortening a last note where necessary. */
export function timeLines(song: Song): SungLine[] {
  const noteLines = timeNotes(song);
  const startTimesMs = noteLines.map((line) => line[0][0].startMs - LINE_LEAD_MS);
  return noteLines.map((line, lineIndex) => {
    const startMs = startTimesMs[lineIndex];
    const latestEndMs = (startTimesMs[lineIndex + 1] ?? Infinity) - MIN_LINE_GAP_MS - LINE_TAIL_MS;
    const syllables = line.map((songNotes) => {
      const notes = songNotes.map((note) => ({
        midiNumber: note.midiNumber,
        startMs: note.startMs - startMs,
        endMs: Math.min(note.endMs, latestEndMs) - startMs,
      }));
      return { startMs: notes[0].startMs, endMs: notes[notes.length - 1].endMs, notes };
    });
    return { startMs, durationMs: syllables[syllables.length - 1].endMs + LINE_TAIL_MS, syllables };
  });
}
