import type { RenderedLine } from '@cuebird/content/catalogue/renderedCatalogue';
import type { Line } from '@cuebird/domain/clips/clip';
import type { LearningLanguage } from '@cuebird/domain/languages';
import type { TimeRange } from '@cuebird/domain/scoring/assessment';
import type { LineReference } from '@cuebird/scorer/lineReference';
import type { PreparedText, PreparedWord } from '@cuebird/scorer/text/preparedText';
import { pick } from 'es-toolkit';

import type { TextPreparer } from './textPreparer';
import { createWaveform, getSpeechAmplitudes } from './waveform';

/** A line as the app shows it, with what the scorer needs to score a take of it. */
export interface PreparedLine extends Line {
  preparedText: PreparedText;
  reference: LineReference | null;
}

/** Returns the measured time of word, or an estimate from its position in the text. */
function getWordTimeRange(line: RenderedLine, word: PreparedWord): TimeRange {
  const timings = (line.reference?.wordTimings ?? []).filter(
    (timing) => timing.startOffset < word.endOffset && timing.endOffset > word.startOffset,
  );
  if (timings.length > 0) {
    return {
      startMs: line.startMs + timings[0].startMs,
      endMs: line.startMs + timings[timings.length - 1].endMs,
    };
  }
  const msPerCharacter = (line.endMs - line.startMs) / line.text.length;
  return {
    startMs: line.startMs + Math.round(word.startOffset * msPerCharacter),
    endMs: line.startMs + Math.round(word.endOffset * msPerCharacter),
  };
}

/** Adds words, readings, word times and pronunciations to the lines of a clip or episode. */
export function prepareLines(
  textPreparer: TextPreparer,
  lines: RenderedLine[],
  lang: LearningLanguage,
): Promise<PreparedLine[]> {
  return Promise.all(
    lines.map(async ({ readings, ...line }, index) => {
      const preparedText = await textPreparer.prepareText(line.text, lang, readings);
      const words = preparedText.words.map((word) => ({
        ...pick(word, ['text', 'startOffset', 'endOffset', 'reading', 'baseForm']),
        ...getWordTimeRange(line, word),
      }));
      const waveform = line.reference ? createWaveform(getSpeechAmplitudes(line.reference)) : [];
      return { ...line, index, words, waveform, preparedText };
    }),
  );
}
