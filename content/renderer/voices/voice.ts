import path from 'node:path';

import { avatarIdSchema, type AvatarId } from '@cuebird/domain/accounts/profile';
import { learningLanguageSchema, type LearningLanguage } from '@cuebird/domain/languages';
import { z } from 'zod';

import { readYamlFile } from '../tools/readYamlFile';

const voiceSchema = z.strictObject({
  source: z.enum(['slt', 'rms', 'pico', 'mei', 'm001', 'gcin']),
  formantRatio: z.number().positive(),
  semitones: z.number(),
  speed: z.number().positive(),
});
export type Voice = z.infer<typeof voiceSchema>;

const VOICES = readYamlFile(
  path.join(import.meta.dirname, 'voices.yaml'),
  z.record(learningLanguageSchema, z.record(avatarIdSchema, voiceSchema)),
);

export function getVoice(lang: LearningLanguage, speaker: AvatarId): Voice {
  return VOICES[lang][speaker];
}

/** Everything that determines the sound of one spoken line. */
export interface Utterance extends Voice {
  text: string;
  readings: Record<string, string>;
  /** Scales pitch movement around the median. */
  pitchRange: number;
}

export function shiftPitchHz(pitchHz: number, semitones: number): number {
  return pitchHz * 2 ** (semitones / 12);
}
