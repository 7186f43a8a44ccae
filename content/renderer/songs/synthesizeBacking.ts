import { access, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { sortBy } from 'es-toolkit';
import { writeMidi, type MidiEvent } from 'midi-file';
import { temporaryDirectoryTask } from 'tempy';

import { readAudioFile } from '../audio/audioFiles';
import { cacheAudio } from '../audio/cacheAudio';
import { normalizeLoudness } from '../audio/levels';
import { mixAudio, SAMPLE_RATE_HZ } from '../audio/samples';
import type { Song } from '../scripts/scriptSchemas';
import { runProgram } from '../tools/runProgram';
import { arrangeBacking, type Part } from './arrangeBacking';

const SOUND_FONT_PATH = '/usr/share/sounds/sf2/FluidR3_GM.sf2';
const BACKING_LEVEL_DB = -29;
const RELEASE_MS = 600;
/** At MIDI's default tempo of 500 ms a beat, this makes a tick one millisecond. */
const TICKS_PER_BEAT = 500;

function createTrack({ program, velocity, notes }: Part, channel: number): MidiEvent[] {
  const events = notes.flatMap(({ midiNumber: noteNumber, startMs, endMs }) => [
    { type: 'noteOn' as const, noteNumber, tick: Math.round(startMs) },
    // One tick early, so that it cannot end the next note of the same pitch.
    { type: 'noteOff' as const, noteNumber, tick: Math.round(endMs) - 1 },
  ]);
  const noteEvents = sortBy(events, ['tick']).map(({ tick, ...event }, index, sortedEvents) => {
    const previousTick = index === 0 ? 0 : sortedEvents[index - 1].tick;
    return { ...event, channel, velocity, deltaTime: tick - previousTick };
  });
  return [
    { type: 'programChange', channel, programNumber: program, deltaTime: 0 },
    ...noteEvents,
    { type: 'endOfTrack', deltaTime: RELEASE_MS },
  ];
}

/** Returns the song without its singer. The first beat is at time 0. */
export function synthesizeBacking(song: Song): Promise<Float32Array> {
  const parts = arrangeBacking(song);
  const endMs = Math.max(...parts.flatMap((part) => part.notes.map((note) => note.endMs)));
  const midiBytes = writeMidi({
    header: { format: 1, numTracks: parts.length, ticksPerBeat: TICKS_PER_BEAT },
    tracks: parts.map(createTrack),
  });

  return cacheAudio(parts, () =>
    temporaryDirectoryTask(async (directory) => {
      // Without its sound font, fluidsynth succeeds and writes silence.
      await access(SOUND_FONT_PATH);
      await writeFile(path.join(directory, 'backing.mid'), Buffer.from(midiBytes));
      const args = ['-ni', '-g', 0.8, '-r', SAMPLE_RATE_HZ, '-F', 'backing.wav'];
      await runProgram('fluidsynth', [...args, SOUND_FONT_PATH, 'backing.mid'], directory);
      const backing = await readAudioFile(path.join(directory, 'backing.wav'));
      const samples = normalizeLoudness(backing, BACKING_LEVEL_DB);
      return mixAudio([{ samples, startMs: 0 }], endMs + RELEASE_MS);
    }),
  );
}
