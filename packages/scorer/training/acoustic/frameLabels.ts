import { PHONEMES, VOWELS } from '@cuebird/domain/sounds/inventories';

import { FILLER_STATE } from '../../src/alignment/alignWords';
import { getPhonemeStates, SILENCE_STATE } from '../../src/alignment/states';
import { MAX_SENTENCE_RATING } from '../corpus/recording';
import type { Utterance } from './utterances';

export const LABEL_COLUMN_COUNT = 8;

/** Silence further than this from speech is left out, or it would dominate training. */
const SILENCE_MARGIN_FRAME_COUNT = 15;
/** Only phonemes that the experts accept teach the model how a phoneme should sound. */
const MIN_MODEL_QUALITY = 0.85;
const LEARNER_WEIGHT = 0.5;

/** Returns one row for each training frame, in the columns that train_acoustic_model.py names. */
export function createFrameLabels(utterance: Utterance): Float32Array {
  const { recording, firstFeatureRow, frameStates, frameQualities } = utterance;
  const { language, labels } = recording;
  const vowelCentres = new Set(
    VOWELS[language].map((vowel) => getPhonemeStates(PHONEMES[language].indexOf(vowel))[1]),
  );
  const isNearSpeech = new Uint8Array(frameStates.length);
  frameStates.forEach((state, frame) => {
    if (state === SILENCE_STATE) return;
    const startFrame = Math.max(frame - SILENCE_MARGIN_FRAME_COUNT, 0);
    isNearSpeech.fill(1, startFrame, frame + SILENCE_MARGIN_FRAME_COUNT);
  });

  const speakerWeight = labels ? LEARNER_WEIGHT : 1;
  const values: number[] = [];
  frameStates.forEach((state, frame) => {
    if (!isNearSpeech[frame] || state === FILLER_STATE) return;
    values.push(
      firstFeatureRow + frame,
      state,
      frameQualities[frame] >= MIN_MODEL_QUALITY ? speakerWeight : 0,
      Number(vowelCentres.has(state)),
      Number(labels !== undefined && state !== SILENCE_STATE),
      frameQualities[frame],
      (labels?.accuracy ?? 0) / MAX_SENTENCE_RATING,
      (labels?.fluency ?? 0) / MAX_SENTENCE_RATING,
    );
  });
  return new Float32Array(values);
}
