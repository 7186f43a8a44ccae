import { prepareText } from '@cuebird/scorer/text/prepareText';
import { sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createSilence } from '../../audio/samples';
import { songScriptSchema } from '../../scripts/scriptSchemas';
import { alignLyrics } from '../alignLyrics';
import { arrangeBacking } from '../arrangeBacking';
import { timeWords } from '../singSong';
import { timeLines, timeNotes } from '../timeMelody';

/** A beat lasts 500 ms, and the first note is at 2,000 ms. */
function createSong(melodies: string[], changes: object = {}) {
  return songScriptSchema.shape.song.parse({
    credit: 'Traditional',
    singer: 'mia',
    beatsPerMinute: 120,
    beatsPerBar: 4,
    introBeats: 4,
    instrument: 'piano',
    chords: 'C | C',
    lines: melodies.map((melody) => ({ text: 'La', translations: {}, melody })),
    ...changes,
  });
}

describe('notation', () => {
  it('joins slurred notes into one syllable and skips rests', () => {
    expect(timeNotes(createSong(['C4:0.5~D4:0.5 r A4:2']))[0]).toEqual([
      [
        { midiNumber: 60, startMs: 2000, endMs: 2250 },
        { midiNumber: 62, startMs: 2250, endMs: 2500 },
      ],
      [{ midiNumber: 69, startMs: 3000, endMs: 4000 }],
    ]);
  });

  it('names an invalid note', () => {
    expect(() => createSong(['C4 H4'])).toThrow(/Expected a note.*H4/);
  });

  it('names an invalid chord', () => {
    expect(() => createSong(['C4'], { chords: 'C | Gx9z' })).toThrow(/Expected a chord.*Gx9z/);
  });
});

describe('timeLines', () => {
  it('ends a line before the next one starts, even with no rest between them', () => {
    const [first, second] = timeLines(createSong(['C4 D4', 'E4 F4']));

    expect(first.startMs + first.durationMs).toBeLessThan(second.startMs);
  });
});

describe('timeWords', () => {
  it('spans each word over the notes of its syllables', async () => {
    const [line] = timeLines(createSong(['A4 A4 G4:2']));

    const timings = timeWords(await prepareText('little star', 'en-US'), line);

    expect(timings.map((word) => [line.startMs + word.startMs, line.startMs + word.endMs])).toEqual(
      [
        [2000, 3000],
        [3000, 4000],
      ],
    );
  });

  it('rejects a melody with too few notes for the lyrics', async () => {
    const lyrics = await prepareText('little star', 'en-US');
    const [line] = timeLines(createSong(['A4 G4']));

    expect(() => timeWords(lyrics, line)).toThrow('has 3 syllables, but its melody has 2');
  });
});

describe('alignLyrics', () => {
  it('puts consonants before the beat, so that each vowel starts on its note', () => {
    const syllable = [
      { durationMs: 80, isNucleus: false },
      { durationMs: 120, isNucleus: true },
    ];
    const lyrics = { samples: createSilence(400), phones: [...syllable, ...syllable] };

    const { segments } = alignLyrics(lyrics, [
      { startMs: 200, endMs: 700 },
      { startMs: 700, endMs: 1700 },
    ]);

    const holdStartTimesMs = [...segments.entries()]
      .filter(([, segment]) => segment.targetMs > 2 * segment.sourceMs)
      .map(([index]) => sumBy(segments.slice(0, index), (segment) => segment.targetMs));
    expect(holdStartTimesMs).toEqual([200, 700]);
  });
});

describe('arrangeBacking', () => {
  it('transposes the chords with the melody', () => {
    const parts = arrangeBacking(createSong(['C4 E4 G4'], { transpose: 2 }));

    const pitchClasses = parts.flatMap((part) => part.notes.map((note) => note.midiNumber % 12));
    expect(new Set(pitchClasses)).toEqual(new Set([2, 6, 9]));
  });
});
