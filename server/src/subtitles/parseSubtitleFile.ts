import { sortLines } from '@cuebird/domain/subtitles/lineEditing';

import { decodeText } from './decodeText';
import { parseAss } from './parseAss';
import { parseCueBlocks } from './parseCueBlocks';
import type { ParsedSubtitles } from './parsedCue';
import { parseLrc } from './parseLrc';

/** Chooses the parser by content, because subtitle files often carry the wrong extension. */
async function parseByFormat(text: string): Promise<ParsedSubtitles> {
  if (/^\[Events\]$/im.test(text)) {
    return parseAss(text);
  }
  const subtitles = await parseCueBlocks(text);
  return subtitles.cues.length > 0 ? subtitles : parseLrc(text);
}

/** Returns the non-empty cues in order of time. A file in an unknown format gives none. */
export async function parseSubtitleFile(bytes: Buffer): Promise<ParsedSubtitles> {
  const text = decodeText(bytes)
    .split(/\r{0,2}\n|\r/)
    .map((row) => row.trim())
    .join('\n');
  const { cues, droppedCues } = await parseByFormat(text);
  return { cues: sortLines(cues.filter((cue) => cue.rows.length > 0)), droppedCues };
}
