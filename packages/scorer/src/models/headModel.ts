import { type StudyLanguage, studyLanguageSchema } from '@cuebird/domain/languages';
import { PHONEMES } from '@cuebird/domain/sounds/inventories';
import { range } from 'es-toolkit';

import type { PhonemeEvidence } from '../evidence/phonemeEvidence';
import { MIN_RATIO } from '../evidence/rivals';
import { compressRatio } from '../evidence/soundFeatures';
import { computeLogits, loadSession } from './onnx';

/** The size of the largest inventory, as in head_model.py. */
const MAX_PHONEME_COUNT = 59;
export const HEAD_OUTPUT_COUNT = 5;

/** The head's logits for one aligned phoneme. */
export interface PhonemeJudgement {
  /** How the experts would rate the phoneme. */
  qualityLogit: number;
  /** Whether it is the expected phoneme rather than another one. */
  identityLogit: number;
  /** Whether its word was said at all; the same throughout the word. */
  presenceLogit: number;
  /** How the experts would rate the take; the same throughout the take. */
  accuracyLogit: number;
  fluencyLogit: number;
}

export interface HeadModel {
  judgePhonemes(evidence: PhonemeEvidence[], language: StudyLanguage): Promise<PhonemeJudgement[]>;
}

/** Returns the head's input, in the columns that head_model.py names. */
export function createHeadRows(evidence: PhonemeEvidence[], language: StudyLanguage): number[][] {
  const languageIndex = studyLanguageSchema.options.indexOf(language);
  const padding = range(PHONEMES[language].length, MAX_PHONEME_COUNT).fill(
    compressRatio(MIN_RATIO),
  );
  return evidence.map((phoneme) =>
    [phoneme.alignedWordIndex, languageIndex, phoneme.phonemeId].concat(
      phoneme.rivalRatios.substitutions.map(compressRatio),
      padding,
      phoneme.coverageFeatures,
      phoneme.timingFeatures,
      phoneme.soundFeatures,
    ),
  );
}

export function toJudgement(logits: Iterable<number>): PhonemeJudgement {
  const [qualityLogit, identityLogit, presenceLogit, accuracyLogit, fluencyLogit] = logits;
  return { qualityLogit, identityLogit, presenceLogit, accuracyLogit, fluencyLogit };
}

export async function loadHeadModel(modelPath: string): Promise<HeadModel> {
  const session = await loadSession(modelPath);
  return {
    async judgePhonemes(evidence, language) {
      const logits = await computeLogits(session, createHeadRows(evidence, language));
      return logits.map(toJudgement);
    },
  };
}
