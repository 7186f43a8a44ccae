import { collapseWhitespace, type DroppedCue } from '@cuebird/domain/subtitles/subtitleLine';

/** One displayed row of a cue. speaker is empty unless the format marks it. */
export interface CueRow {
  speaker: string;
  text: string;
}

export interface ParsedCue {
  startMs: number;
  endMs: number;
  rows: CueRow[];
  /** True for a sign or a credit, which is shown and not spoken. */
  isOnScreenText: boolean;
}

export interface ParsedSubtitles {
  cues: ParsedCue[];
  droppedCues: DroppedCue[];
}

const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

/** Returns the non-empty rows of plain text. */
export function splitRows(text: string, speaker: string): CueRow[] {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .split('\n')
    .map((row) => ({ speaker: collapseWhitespace(speaker), text: collapseWhitespace(row) }))
    .filter((row) => row.text !== '');
}

export function joinRows(rows: CueRow[]): string {
  return rows.map((row) => row.text).join('\n');
}

export function convertSecondsToMs(seconds: number): number {
  return Math.round(seconds * 1000);
}
