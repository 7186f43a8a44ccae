import { readFile } from 'node:fs/promises';

import { learningLanguageSchema } from '@cuebird/domain/languages';
import { z } from 'zod';

import { prepareArpabetText } from '../../src/text/english/arpabetText';
import type { PreparedText } from '../../src/text/preparedText';
import { prepareText } from '../../src/text/prepareText';

export const manifestRowSchema = z.object({
  id: z.union([z.string(), z.number()]),
  /** Absolute, or relative to the manifest. */
  file: z.string(),
  lang: learningLanguageSchema,
  text: z.string(),
  /** ARPAbet for each word, which replaces the dictionary. */
  phonemes: z.array(z.array(z.string())).nullish(),
});
export type ManifestRow = z.infer<typeof manifestRowSchema>;

/** Returns the non-blank lines of a JSON Lines file. */
export async function readManifestLines(manifestPath: string): Promise<string[]> {
  const text = new TextDecoder().decode(await readFile(manifestPath));
  return text.split('\n').filter((line) => line.trim() !== '');
}

export async function prepareRowText({ text, lang, phonemes }: ManifestRow): Promise<PreparedText> {
  return phonemes ? prepareArpabetText(text, lang, phonemes) : prepareText(text, lang);
}
