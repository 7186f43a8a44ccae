const TIMECODE_PATTERN = /^(?:(\d{1,3}):)?(\d{1,4})(?:[.,。](\d{0,3}))?$/;

/** Formats a time as minutes, seconds and milliseconds without trailing zeros: "1:05.25". */
export function formatTimecode(timeMs: number): string {
  const minutes = Math.floor(timeMs / 60_000);
  const seconds = ((timeMs % 60_000) / 1000).toFixed(3).padStart(6, '0');
  return `${minutes}:${seconds.replace(/0{1,2}$/, '')}`;
}

/** Parses "1:05.25" or "65.25" to milliseconds. Returns null when text is not a time. */
export function parseTimecode(text: string): number | null {
  const match = TIMECODE_PATTERN.exec(text.normalize('NFKC').trim());
  if (!match) {
    return null;
  }
  const [, minutes = '0', seconds, fraction = ''] = match;
  return (Number(minutes) * 60 + Number(seconds)) * 1000 + Number(fraction.padEnd(3, '0'));
}
