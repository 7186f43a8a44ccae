import path from 'node:path';

import { z } from 'zod';

import { ambienceSchema } from '../scripts/scriptSchemas';
import { readYamlFile } from '../tools/readYamlFile';

const noiseLayerSchema = z.strictObject({
  kind: z.literal('noise'),
  bandHz: z.tuple([z.number(), z.number()]),
  levelDb: z.number(),
  swellHz: z.number(),
  swellDepth: z.number(),
});
export type NoiseLayer = z.infer<typeof noiseLayerSchema>;

const toneLayerSchema = z.strictObject({
  kind: z.literal('tones'),
  partialsHz: z.array(z.number()),
  glide: z.number().default(1),
  durationMs: z.number(),
  count: z.int().default(1),
  gapMs: z.number().default(0),
  intervalMs: z.number().positive(),
  levelDb: z.number(),
});
export type ToneLayer = z.infer<typeof toneLayerSchema>;

export const AMBIENCE_LAYERS = readYamlFile(
  path.join(import.meta.dirname, 'ambiences.yaml'),
  z.record(
    ambienceSchema,
    z.array(z.discriminatedUnion('kind', [noiseLayerSchema, toneLayerSchema])),
  ),
);
