import type { DroppedCue } from '@cuebird/domain/subtitles/subtitleLine';
import { parse, type ParsedASS } from 'ass-compiler';
import { partition } from 'es-toolkit';

import {
  convertSecondsToMs,
  joinRows,
  splitRows,
  type ParsedCue,
  type ParsedSubtitles,
} from './parsedCue';

/** A truncated event lacks its last fields. */
type AssEvent = Partial<ParsedASS['events']['dialogue'][number]>;

const DEFAULT_FORMAT_ROW =
  'Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text';
const EVENT_ROW_PATTERN = /^(?:Dialogue ?:|Format ?:.*Text$)/i;
/** Longer events are vector drawings, on which the tag parser takes quadratic time. */
const MAX_EVENT_ROW_LENGTH = 3000;
const SIGN_STYLE_PATTERN = /(?:^|[^a-z])(?:signs?|titles?|staff|screen)(?:$|[^a-z])|注释|屏幕字/i;
/** Values that subtitle editors write in the Name field when there is no speaker. */
const PLACEHOLDER_NAME_PATTERN = /^\*?(?:NTP|Default)$/i;

function convertEvent({
  Start = NaN,
  End = NaN,
  Style = '',
  Name = '',
  Text,
}: AssEvent): ParsedCue {
  const text = (Text?.combined ?? '').replaceAll('\\N', '\n').replace(/\\[nh]/g, ' ');
  return {
    startMs: convertSecondsToMs(Start),
    endMs: convertSecondsToMs(End),
    rows: splitRows(text, PLACEHOLDER_NAME_PATTERN.test(Name) ? '' : Name),
    isOnScreenText: SIGN_STYLE_PATTERN.test(Style),
  };
}

function hasValidTime({ startMs, endMs }: ParsedCue): boolean {
  return startMs >= 0 && endMs > startMs && Number.isSafeInteger(endMs);
}

/** Parses ASS or SSA. text has "\n" line endings and trimmed rows. */
export function parseAss(text: string): ParsedSubtitles {
  const eventRows = text
    .split('\n')
    .filter((row) => row.length <= MAX_EVENT_ROW_LENGTH && EVENT_ROW_PATTERN.test(row));
  const { events } = parse(['[Events]', DEFAULT_FORMAT_ROW, ...eventRows].join('\n'));
  const [cues, invalidCues] = partition(events.dialogue.map(convertEvent), hasValidTime);
  return {
    cues,
    droppedCues: invalidCues.map((cue): DroppedCue => ({
      startMs: null,
      text: joinRows(cue.rows),
      reason: 'invalidTime',
    })),
  };
}
