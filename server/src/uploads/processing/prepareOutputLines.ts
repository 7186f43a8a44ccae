import type { RenderedLine } from '@cuebird/content/catalogue/renderedCatalogue';
import type { LearningLanguage, Translations } from '@cuebird/domain/languages';
import { isVideoType } from '@cuebird/domain/uploads/limits';
import { decodeAudioFile } from '@cuebird/scorer/audio/decodeAudioFile';
import type { LineReference } from '@cuebird/scorer/lineReference';
import { SCORER_SAMPLE_RATE_HZ } from '@cuebird/scorer/scorerTypes';

import type { ServerContext } from '../../context';
import { prepareLines, type PreparedLine } from '../../scoring/prepareLines';
import { matchesScript } from '../../subtitles/writingScripts';
import type { UploadRow } from '../tables';
import type { RenderedOutput } from './renderOutputs';

const SAMPLES_PER_MS = SCORER_SAMPLE_RATE_HZ / 1000;

/** A translation that is not Chinese is shown in the English interface, as every other locale is. */
function createTranslations(translation: string, lang: LearningLanguage): Translations {
  if (translation === '') return {};
  const isChinese = lang !== 'zh' && matchesScript(translation, 'zh');
  return isChinese ? { zh: translation } : { en: translation };
}

/** Measures the original voice of each line, one at a time to leave the scorer free for takes. */
async function analyzeReferences(
  context: ServerContext,
  output: RenderedOutput,
  lang: LearningLanguage,
): Promise<(LineReference | null)[]> {
  const samples = await decodeAudioFile(output.mediaPath, { sampleRateHz: SCORER_SAMPLE_RATE_HZ });
  const references = [];
  for (const line of output.lines) {
    const reference = await context.scorer.analyzeReference({
      samples: samples.slice(line.startMs * SAMPLES_PER_MS, line.endMs * SAMPLES_PER_MS),
      preparedText: await context.textPreparer.prepareText(line.text, lang),
      mode: 'speech',
    });
    references.push(reference);
  }
  return references;
}

/** A picture book has no original voice and an episode is not dubbed, so neither has references. */
export async function prepareOutputLines(
  context: ServerContext,
  { type, lang }: UploadRow,
  output: RenderedOutput,
): Promise<PreparedLine[]> {
  const references = isVideoType(type) ? await analyzeReferences(context, output, lang) : [];
  const lines = output.lines.map(({ translation, ...line }, index): RenderedLine => ({
    ...line,
    translations: createTranslations(translation, lang),
    reference: references.at(index) ?? null,
  }));
  return prepareLines(context.textPreparer, lines, lang);
}
