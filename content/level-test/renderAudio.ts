import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import type { CefrLevel } from '@cuebird/domain/languages';
import { difference } from 'es-toolkit';

import { writeM4aFile } from '../renderer/audio/audioFiles';
import { concatenateAudio, createSilence } from '../renderer/audio/samples';
import { synthesizeSpeech } from '../renderer/voices/synthesizeSpeech';
import {
  AUDIO_ACCENTS,
  AUDIO_DIRECTORY,
  getAudioFileName,
  listAudioFileNames,
  loadItemBank,
  type AudioAccent,
  type BankItem,
} from './itemBank';

const TURN_GAP_MS = 400;
const BIT_RATE_KBPS = 32;
const SPEEDS: Record<CefrLevel, number> = { A1: 0.88, A2: 0.94, B1: 1, B2: 1, C1: 1.04, C2: 1.04 };

async function synthesizeScript(item: BankItem, lang: AudioAccent): Promise<Float32Array> {
  const parts = [createSilence(TURN_GAP_MS)];
  for (const [speaker, text] of item.script ?? []) {
    const speech = await synthesizeSpeech({ lang, speaker, text, speed: SPEEDS[item.level] });
    parts.push(speech, createSilence(TURN_GAP_MS));
  }
  return concatenateAudio(parts);
}

await mkdir(AUDIO_DIRECTORY, { recursive: true });
const existingFileNames = await readdir(AUDIO_DIRECTORY);
for (const fileName of difference(existingFileNames, listAudioFileNames())) {
  await rm(path.join(AUDIO_DIRECTORY, fileName));
}
for (const item of loadItemBank().filter(({ script }) => script)) {
  for (const accent of AUDIO_ACCENTS) {
    const fileName = getAudioFileName(item, accent);
    if (existingFileNames.includes(fileName)) continue;
    const samples = await synthesizeScript(item, accent);
    await writeM4aFile(path.join(AUDIO_DIRECTORY, fileName), samples, BIT_RATE_KBPS);
    console.log(`Rendered ${fileName}`);
  }
}
