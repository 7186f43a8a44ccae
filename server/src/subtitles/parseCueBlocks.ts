import type { DroppedCue } from '@cuebird/domain/subtitles/subtitleLine';
import { decodeHTMLStrict } from 'entities';
import { chunk } from 'es-toolkit';
import { parseText } from 'media-captions';

import {
  convertSecondsToMs,
  joinRows,
  splitRows,
  type CueRow,
  type ParsedSubtitles,
} from './parsedCue';

const TIMING_ROW_PATTERN = /^-?\p{Nd}[\p{Nd}\w:：,，.．。 \t]{2,20}(?:-{1,3}|[–—]) ?>/u;
const ARROW_PATTERN = /(?:-{1,3}|[–—]) ?>/;
const TIMESTAMP_PATTERN =
  /^(?:(\d{1,2}): ?)?(\d{1,2}): ?(\d{1,2})(?: ?[,.。:] ?(\d{1,3})\d{0,6})?(?=\s|$)/;
const WEBVTT_METADATA_PATTERN = /^(?:NOTE(?:\s|$)|STYLE\n|REGION\n)/;

const VOICE_TAG_PATTERN = /<v(?:\.[\w.-]{1,100})?[ \t]([^<>\n]{1,200})>/;
const RUBY_TEXT_PATTERN = /<(rt|rp)(?:\.[\w.-]{1,100})?>[^<]*/gi;
const LINE_BREAK_PATTERN = /<br ?\/?>|\\N/g;
/** Text in other angle brackets is dialogue, and is kept. */
const KNOWN_TAG_PATTERNS = [
  /<\/?(?:b|i|u|s|c|v|em|strong|ruby|rb|rt|rp)(?:\.[\w.#-]{1,100})?>/gi,
  /<\/?(?:font|span|lang)(?:\s[^<>]{0,200})?>/gi,
  /<\d{1,2}:[\d:.]{4,12}>/g,
  /\{\\[^{}]{0,200}\}/g,
];

/** parseText queues every row in a stream, which takes quadratic time to drain. */
const BATCH_CUE_COUNT = 200;

/** A timing row with the text rows that follow it. */
interface CueBlock {
  timingRow: string;
  textRows: string[];
}

/** Splits at timing rows, not at blank rows, which editors omit and also leave inside a cue. */
function splitBlocks(text: string): CueBlock[] {
  const isWebVtt = /^WEBVTT/m.test(text);
  const rows = text
    .split('\n\n')
    .filter((paragraph) => !(isWebVtt && WEBVTT_METADATA_PATTERN.test(paragraph.trimStart())))
    .join('\n\n')
    .split('\n');
  const isTimingRow = (row: string): boolean =>
    TIMING_ROW_PATTERN.test(row) && /[:：]/.test(row.split(ARROW_PATTERN)[0]);
  const timingIndexes = rows.flatMap((row, index) => (isTimingRow(row) ? [index] : []));
  const hasCueNumbers = /^\d+$/.test(rows.slice(0, timingIndexes[0]).findLast(Boolean) ?? '');

  return timingIndexes.map((timingIndex, blockIndex) => {
    const nextTimingIndex = timingIndexes.at(blockIndex + 1);
    const bodyRows = rows.slice(timingIndex + 1, nextTimingIndex);
    const textRows = bodyRows.filter(Boolean);
    const endsWithNumber = /^\d+$/.test(textRows.at(-1) ?? '');
    const endsWithParagraphStart = bodyRows.at(-1) !== '' && bodyRows.at(-2) === '';
    const endsWithNextCueId =
      nextTimingIndex !== undefined &&
      ((hasCueNumbers && endsWithNumber) || endsWithParagraphStart);
    return {
      timingRow: rows[timingIndex],
      textRows: endsWithNextCueId ? textRows.slice(0, -1) : textRows,
    };
  });
}

/** Rewrites a timestamp as HH:MM:SS.mmm. Returns "" when text does not start with one. */
function normalizeTimestamp(text: string): string {
  const match = TIMESTAMP_PATTERN.exec(text.normalize('NFKC').trim());
  if (!match) {
    return '';
  }
  const [, hours = '0', minutes, seconds, fraction = '0'] = match;
  return `${[hours, minutes, seconds].map((part) => part.padStart(2, '0')).join(':')}.${fraction}`;
}

function formatSrtBlock(block: CueBlock, blockIndex: number): string {
  const timing = block.timingRow.split(ARROW_PATTERN, 2).map(normalizeTimestamp).join(' --> ');
  return [blockIndex, timing, ...block.textRows].join('\n');
}

function stripMarkup(markup: string): string {
  const withoutRuby = markup.replace(RUBY_TEXT_PATTERN, '').replace(LINE_BREAK_PATTERN, '\n');
  const text = KNOWN_TAG_PATTERNS.reduce((rest, pattern) => rest.replace(pattern, ''), withoutRuby);
  return decodeHTMLStrict(text.replaceAll('\\h', ' '));
}

function readRows(markup: string): CueRow[] {
  // Splitting on a pattern with one group alternates names with the text that follows them.
  const [unnamedText, ...voiceParts] = markup.split(VOICE_TAG_PATTERN);
  return [['', unnamedText], ...chunk(voiceParts, 2)].flatMap(([speaker, text]) =>
    splitRows(stripMarkup(text), decodeHTMLStrict(speaker)),
  );
}

/** Parses SRT or WebVTT. text has "\n" line endings and trimmed rows. */
export async function parseCueBlocks(text: string): Promise<ParsedSubtitles> {
  const blocks = splitBlocks(text);
  const cues = [];
  for (const batch of chunk(blocks.map(formatSrtBlock), BATCH_CUE_COUNT)) {
    cues.push(...(await parseText(batch.join('\n\n'), { type: 'srt', errors: false })).cues);
  }
  const parsedIndexes = new Set(cues.map((cue) => Number(cue.id)));
  return {
    cues: cues.map((cue) => ({
      startMs: convertSecondsToMs(cue.startTime),
      endMs: convertSecondsToMs(cue.endTime),
      rows: readRows(cue.text),
      isOnScreenText: false,
    })),
    droppedCues: blocks
      .filter((_block, blockIndex) => !parsedIndexes.has(blockIndex))
      .map((block): DroppedCue => {
        const rows = readRows([block.timingRow, ...block.textRows].join('\n'));
        return { startMs: null, text: joinRows(rows), reason: 'invalidTime' };
      }),
  };
}
