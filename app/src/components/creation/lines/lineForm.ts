import { validLineSchema, type SubtitleLine } from '@cuebird/domain/subtitles/subtitleLine';
import { formatTimecode, parseTimecode } from '@cuebird/domain/subtitles/timecode';
import { z } from 'zod';

const timecodeSchema = z.string().transform(parseTimecode).pipe(z.int('timeInvalid'));

/** A line with its times as typed text. */
export const lineFormSchema = z
  .object({
    text: z.string(),
    translation: z.string(),
    speaker: z.string(),
    startMs: timecodeSchema,
    endMs: timecodeSchema,
  })
  .transform((line): z.input<typeof validLineSchema> => line)
  .pipe(validLineSchema);
type LineFormValues = z.input<typeof lineFormSchema>;

export function createLineFormValues(line: SubtitleLine): LineFormValues {
  return { ...line, startMs: formatTimecode(line.startMs), endMs: formatTimecode(line.endMs) };
}
