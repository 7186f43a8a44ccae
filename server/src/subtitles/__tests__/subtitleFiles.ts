import { previewSubtitles } from '../previewSubtitles';

function formatTimestamp(seconds) {
  return new Date(seconds * 1000).toISOString().slice(11, 23).replace('.', ',');
}

/** Returns an SRT file with one 2 s cue for each text, starting at 1 s and 3 s apart. */
export function createSrt(...texts) {
  return texts
    .map((text, index) => {
      const startSec = 1 + index * 3;
      return `${index + 1}\n${formatTimestamp(startSec)} --> ${formatTimestamp(startSec + 2)}\n${text}\n`;
    })
    .join('\n');
}

export function createAss(...eventRows) {
  return [
    '[Script Info]',
    'ScriptType: v4.00+',
    '',
    '[Events]',
    'Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text',
    ...eventRows,
  ].join('\n');
}

export function previewText(text, lang = 'en-US') {
  return previewSubtitles(Buffer.from(text), lang);
}
