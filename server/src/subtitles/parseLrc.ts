import { groupBy } from 'es-toolkit';
import { Lrc } from 'lrc-kit';

import { convertSecondsToMs, splitRows, type ParsedSubtitles } from './parsedCue';

/** LRC has no end times: a lyric lasts until the next timestamp, and the last one this long. */
const LAST_LYRIC_DURATION_MS = 5000;
const WORD_TIMESTAMP_PATTERN = /[<[]\d{1,3}:\d{1,2}(?:[.:]\d{1,3})?[>\]]/g;
const COMMA_FRACTION_PATTERN = /(?<=\[\d{1,3}:\d{1,2}),(?=\d{1,3}\])/g;
const CREDIT_PATTERN =
  /^(?:作?[词詞曲]|[编編]曲|演唱|制作人|lyrics(?: by)?|compos(?:er|ed by)|(?:arranged|produced) by) ?[:：]/i;

/** Parses LRC. Lyrics with one timestamp, such as a lyric and its translation, form one cue. */
export function parseLrc(text: string): ParsedSubtitles {
  const { info, lyrics } = Lrc.parse(text.replace(COMMA_FRACTION_PATTERN, '.'), {
    enhanced: false,
  });
  // A positive offset shows the lyrics earlier.
  const offsetMs = Math.round(Number(info.offset)) || 0;
  const lyricsByTime = groupBy(lyrics, (lyric) =>
    Math.max(0, convertSecondsToMs(lyric.timestamp) - offsetMs),
  );
  const timesMs = Object.keys(lyricsByTime)
    .map(Number)
    .filter((timeMs) => Number.isSafeInteger(timeMs + LAST_LYRIC_DURATION_MS))
    .sort((first, second) => first - second);

  const cues = timesMs.map((startMs, index) => {
    const rows = lyricsByTime[startMs].flatMap((lyric) =>
      splitRows(lyric.content.replace(WORD_TIMESTAMP_PATTERN, ''), ''),
    );
    return {
      startMs,
      endMs: timesMs.at(index + 1) ?? startMs + LAST_LYRIC_DURATION_MS,
      rows,
      isOnScreenText: rows.every((row) => CREDIT_PATTERN.test(row.text)),
    };
  });
  return { cues, droppedCues: [] };
}
