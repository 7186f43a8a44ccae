import { Chord, Note } from 'tonal';
import { z } from 'zod';

const NOTE_PATTERN = /^([A-G][#b]?\d|r)(:\d+(\.\d+)?)?$/;

function createListSchema<Item>(
  separator: RegExp,
  itemSchema: z.ZodType<Item, string>,
): z.ZodType<Item[], string> {
  return z
    .string()
    .transform((text) => text.trim().split(separator))
    .pipe(z.array(itemSchema));
}

/** `E4` lasts one beat and `E4:0.5` half a beat. `r` is a rest, whose midiNumber is null. */
const noteSchema = z
  .string()
  .regex(NOTE_PATTERN, { error: (issue) => `Expected a note such as E4:0.5, got "${issue.input}"` })
  .transform((token) => {
    const [name, beatCount = '1'] = token.split(':');
    return { midiNumber: Note.midi(name), beatCount: Number(beatCount) };
  });

/** One token for each syllable or rest. `~` joins the notes of one syllable. */
export const melodySchema = createListSchema(/\s+/, createListSchema(/~/, noteSchema));

/** A chord symbol, parsed to its pitch classes (0 is C), root first. */
const chordSchema = z
  .string()
  .refine((symbol) => Chord.get(symbol).notes.length > 0, {
    error: (issue) => `Expected a chord symbol such as G7, got "${issue.input}"`,
  })
  .transform((symbol) => Chord.get(symbol).notes.map(Note.chroma));

/** Bars are separated by `|`. The chords of one bar share it equally. */
export const chordsSchema = createListSchema(/\|/, createListSchema(/\s+/, chordSchema));
