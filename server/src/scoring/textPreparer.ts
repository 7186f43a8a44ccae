import type { LearningLanguage } from '@cuebird/domain/languages';
import type { PreparedText } from '@cuebird/scorer/text/preparedText';
import { Piscina } from 'piscina';

const THREAD_IDLE_TIMEOUT_MS = 10 * 60_000;

export interface TextPreparer {
  prepareText(
    text: string,
    lang: LearningLanguage,
    readings?: Record<string, string>,
  ): Promise<PreparedText>;
  close(): Promise<void>;
}

/** The dictionaries take hundreds of megabytes, so they live in a thread that exits when idle. */
export function createTextPreparer(): TextPreparer {
  const pool = new Piscina({
    filename: new URL('./textThreadEntry.mjs', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: THREAD_IDLE_TIMEOUT_MS,
  });
  return {
    prepareText: (text, lang, readings) => pool.run({ text, lang, readings }),
    close: () => pool.destroy(),
  };
}
