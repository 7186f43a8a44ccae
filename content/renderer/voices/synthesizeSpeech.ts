import type { AvatarId } from '@cuebird/domain/accounts/profile';
import type { LearningLanguage } from '@cuebird/domain/languages';
import { temporaryDirectoryTask } from 'tempy';

import type { Expression } from '../../artwork/shot';
import { cacheAudio } from '../audio/cacheAudio';
import { normalizeLoudness, trimSilence } from '../audio/levels';
import { applyFades } from '../audio/samples';
import { changeVoice } from './praat';
import { speakMandarin } from './speakMandarin';
import { SPEECH_ENGINES } from './speechEngines';
import { getVoice, type Utterance } from './voice';

export const VOICE_LEVEL_DB = -18;
const TRIM_RANGE_DB = 42;
const FADE_MS = 5;

const DELIVERIES: Record<Expression, { semitones: number; pitchRange: number; speed: number }> = {
  neutral: { semitones: 0, pitchRange: 1.1, speed: 1 },
  happy: { semitones: 0.7, pitchRange: 1.3, speed: 1.02 },
  surprised: { semitones: 1.5, pitchRange: 1.4, speed: 1.02 },
  sad: { semitones: -0.8, pitchRange: 0.9, speed: 0.93 },
  angry: { semitones: 0.3, pitchRange: 1.25, speed: 1.03 },
  worried: { semitones: 0.6, pitchRange: 1, speed: 1 },
  puzzled: { semitones: 0.4, pitchRange: 1.2, speed: 0.96 },
};

export interface SpeechRequest {
  lang: LearningLanguage;
  speaker: AvatarId;
  text: string;
  /** Kana or tone-marked pinyin that replaces the dictionary's, keyed by the word as written. */
  readings?: Record<string, string>;
  expression?: Expression;
  /** Multiplies the speaker's rate. */
  speed?: number;
}

function createUtterance(request: SpeechRequest): Utterance {
  const { text, readings = {}, expression = 'neutral', speed = 1 } = request;
  const voice = getVoice(request.lang, request.speaker);
  const delivery = DELIVERIES[expression];
  return {
    ...voice,
    text,
    readings,
    semitones: voice.semitones + delivery.semitones,
    pitchRange: delivery.pitchRange,
    speed: voice.speed * delivery.speed * speed,
  };
}

function speakUtterance(utterance: Utterance): Promise<Float32Array> {
  const { source } = utterance;
  if (source === 'gcin') return speakMandarin(utterance);
  return temporaryDirectoryTask(async (directory) => {
    await SPEECH_ENGINES[source](directory, utterance);
    return changeVoice(directory, utterance);
  });
}

/** Returns text in a cast member's voice, at VOICE_LEVEL_DB and with no surrounding silence. */
export function synthesizeSpeech(request: SpeechRequest): Promise<Float32Array> {
  const utterance = createUtterance(request);
  return cacheAudio(utterance, async () => {
    const speech = trimSilence(await speakUtterance(utterance), TRIM_RANGE_DB);
    return normalizeLoudness(applyFades(speech, FADE_MS, FADE_MS), VOICE_LEVEL_DB);
  });
}
