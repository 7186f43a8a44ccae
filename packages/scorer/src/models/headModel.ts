import { type StudyLanguage, studyLanguageSchema } from '@cuebird/domain/languages';

import type { PhonemeEvidence } from '../evidence/phonemeEvidence';
import { computeLogits, loadSession } from './onnx';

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
export function createHeadRow(evidence: PhonemeEvidence, language: StudyLanguage): number[] {
  return [
    evidence.alignedWordIndex,
    studyLanguageSchema.options.indexOf(language),
    evidence.phonemeId,
    ...evidence.rivals.map(({ phonemeId }) => phonemeId),
    ...evidence.timingFeatures,
    ...evidence.soundFeatures,
  ];
}

export async function loadHeadModel(modelPath: string): Promise<HeadModel> {
  const session = await loadSession(modelPath);
  return {
    async judgePhonemes(evidence, language) {
      const rows = evidence.map((phoneme) => createHeadRow(phoneme, language));
      return (await computeLogits(session, rows)).map((logits) => {
        const [qualityLogit, identityLogit, presenceLogit, accuracyLogit, fluencyLogit] = logits;
        return { qualityLogit, identityLogit, presenceLogit, accuracyLogit, fluencyLogit };
      });
    },
  };
}
