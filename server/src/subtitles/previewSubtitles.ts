import { getStudyLanguage, type LearningLanguage } from '@cuebird/domain/languages';
import type { SubtitlePreview } from '@cuebird/domain/subtitles/endpoints';

import { convertCuesToLines } from './convertCuesToLines';
import { joinRows } from './parsedCue';
import { parseSubtitleFile } from './parseSubtitleFile';

/** Returns the cues of a subtitle file, the dubbing lines made from them, and the cues left out. */
export async function previewSubtitles(
  bytes: Buffer,
  lang: LearningLanguage,
): Promise<SubtitlePreview> {
  const parsed = await parseSubtitleFile(bytes);
  const converted = convertCuesToLines(parsed.cues, getStudyLanguage(lang));
  return {
    cues: parsed.cues.map(({ startMs, endMs, rows }) => ({
      startMs,
      endMs,
      text: joinRows(rows),
      speaker: rows[0].speaker,
    })),
    lines: converted.lines,
    droppedCues: [...parsed.droppedCues, ...converted.droppedCues],
  };
}
