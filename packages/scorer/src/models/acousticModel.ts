import { type StudyLanguage, studyLanguageSchema } from '@cuebird/domain/languages';
import { range, sumBy } from 'es-toolkit';
import { Tensor } from 'onnxruntime-node';

import { countStates } from '../alignment/states';
import type { FrameMatrix } from '../features/frames';
import { loadSession, readFloats } from './onnx';

export interface AcousticOutput {
  /** The log likelihood of each HMM state, less that of the frame's best state. */
  stateScores: FrameMatrix;
  /**
   * Estimates of the experts' phoneme, accuracy and fluency ratings from the sound alone,
   * without the text. They are trained on English only.
   */
  ratings: FrameMatrix;
}

export interface AcousticModel {
  scoreFrames(logMel: FrameMatrix, language: StudyLanguage): Promise<AcousticOutput>;
}

/** The output layer holds the states of all languages, one language after another. */
export function getOutputRange(language: StudyLanguage): [start: number, end: number] {
  const languages = studyLanguageSchema.options;
  const start = sumBy(languages.slice(0, languages.indexOf(language)), countStates);
  return [start, start + countStates(language)];
}

function toFrameMatrix(tensor: Tensor): FrameMatrix {
  const [frameCount, columnCount] = tensor.dims;
  return { values: readFloats(tensor), frameCount, columnCount };
}

export async function loadAcousticModel(modelPath: string): Promise<AcousticModel> {
  const session = await loadSession(modelPath);
  return {
    async scoreFrames({ values, frameCount, columnCount }, language) {
      const { stateScores, ratings } = await session.run({
        logMel: new Tensor('float32', values, [frameCount, columnCount]),
        outputIndexes: new Tensor('int32', range(...getOutputRange(language))),
      });
      return { stateScores: toFrameMatrix(stateScores), ratings: toFrameMatrix(ratings) };
    },
  };
}
