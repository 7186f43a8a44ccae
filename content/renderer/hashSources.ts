import { omit } from 'es-toolkit';
import { z } from 'zod';

import { drawShot } from '../artwork/drawShot';
import type { MouthShape, Shot } from '../artwork/shot';
import { AMBIENCE_LAYERS } from './ambience/ambienceLayers';
import { AUDIO_VERSION, VIDEO_VERSION } from './rendererVersions';
import { listLines, type ClipScript, type ItemScript } from './scripts/itemScript';
import { hashValue } from './tools/hashValue';
import { composeCoverShot, composeLineShots } from './video/composeShots';
import { getVoice } from './voices/voice';

const MOVING_MOUTH_SHAPES: MouthShape[] = ['narrow', 'open', 'wide', 'round'];

/** Digests of the inputs of each rendering stage. An episode has no pictures. */
export const sourceHashesSchema = z.object({
  audio: z.string(),
  frames: z.string().optional(),
  cover: z.string().optional(),
});
export type SourceHashes = z.infer<typeof sourceHashesSchema>;

function hashAudioSources(script: ItemScript): string {
  return hashValue([
    AUDIO_VERSION,
    script.level,
    script.ambience && AMBIENCE_LAYERS[script.ambience],
    script.song && omit(script.song, ['credit', 'lines']),
    listLines(script).map((line) => [
      omit(line, ['translations', 'prop']),
      getVoice(script.lang, line.speaker),
    ]),
  ]);
}

/** Draws every part that a frame can show, so that only the artwork in use affects the hash. */
function hashFrameSources(script: ClipScript): string {
  const listVariants = (shot: Shot): Shot[] => [
    shot,
    ...MOVING_MOUTH_SHAPES.map((mouth) => ({
      ...shot,
      characters: shot.characters.map((pose) => ({ ...pose, mouth, isBlinking: true })),
    })),
  ];
  return hashValue([VIDEO_VERSION, composeLineShots(script).flatMap(listVariants).map(drawShot)]);
}

export function hashSources(script: ItemScript): SourceHashes {
  const audio = hashAudioSources(script);
  if (script.type === 'episode') return { audio };
  const cover = hashValue([VIDEO_VERSION, drawShot(composeCoverShot(script))]);
  return { audio, frames: hashFrameSources(script), cover };
}
