import path from 'node:path';

import { avatarIdSchema } from '@cuebird/domain/accounts/profile';
import { slugSchema } from '@cuebird/domain/api/endpoint';
import { cefrLevelSchema, localizedTextSchema } from '@cuebird/domain/languages';
import {
  LEVEL_TEST_OPTION_COUNT,
  LEVEL_TEST_SKILLS,
  type LevelTestSkill,
} from '@cuebird/domain/lessons/levelTest';
import { once } from 'es-toolkit';
import { z } from 'zod';

import { hashValue } from '../renderer/tools/hashValue';
import { readYamlFile } from '../renderer/tools/readYamlFile';

export const AUDIO_DIRECTORY = path.join(import.meta.dirname, 'audio');
export const AUDIO_ACCENTS = ['en-US', 'en-GB'] as const;
export type AudioAccent = (typeof AUDIO_ACCENTS)[number];

const bankItemSchema = z.strictObject({
  id: slugSchema,
  level: cefrLevelSchema,
  passage: z.string().optional(),
  /** The turns of a listening item, each a speaker and a text. */
  script: z.array(z.tuple([avatarIdSchema, z.string()])).optional(),
  question: z.string(),
  /** The first one is correct. */
  options: z.array(z.string()).length(LEVEL_TEST_OPTION_COUNT),
  explanation: localizedTextSchema.strict(),
});
export type BankItem = z.infer<typeof bankItemSchema> & { skill: LevelTestSkill };

export const loadItemBank = once((): BankItem[] =>
  LEVEL_TEST_SKILLS.flatMap((skill) =>
    readYamlFile(path.join(import.meta.dirname, `${skill}.yaml`), z.array(bankItemSchema)).map(
      (item) => ({ ...item, skill }),
    ),
  ),
);

/** The name depends on the script, so that a changed script never plays outdated audio. */
export function getAudioFileName(item: BankItem, accent: AudioAccent): string {
  return `${item.id}-${accent}-${hashValue(item.script)}.m4a`;
}

export function listAudioFileNames(): string[] {
  return loadItemBank()
    .filter((item) => item.script)
    .flatMap((item) => AUDIO_ACCENTS.map((accent) => getAudioFileName(item, accent)));
}
