import { type AlignedTake, alignRecording, restoreSkippedWord } from './alignment/alignTake';
import { assessTake } from './assessment/assessTake';
import type { JudgedPhoneme } from './assessment/phonemeScores';
import { findSpeechRange, findSpeechRuns } from './assessment/speechRange';
import { selectSaidWords } from './assessment/saidWords';
import { collectPhonemeEvidence } from './evidence/phonemeEvidence';
import { getOriginalTimings, type OriginalTimings } from './evidence/timing';
import { collectToneEvidence } from './evidence/toneEvidence';
import { type PitchTrack, trackPitch } from './features/pitch';
import type { Models } from './models/loadModels';
import type { ScoringRequest, ScoringResult } from './scorerTypes';

/** Under this, a take with none of the words is noise or music, not a different sentence. */
const MIN_SPEECH_SHARE = 0.4;

async function judgeTake(
  models: Models,
  take: AlignedTake,
  pitch: PitchTrack,
  originalTimings: OriginalTimings,
): Promise<JudgedPhoneme[]> {
  const evidence = collectPhonemeEvidence(take, originalTimings);
  const judgements = await models.judgePhonemes(evidence, take.language);
  // A melody replaces the tones.
  const syllables = take.mode === 'song' ? [] : collectToneEvidence(take, pitch);
  const toneProbabilities = await models.classifyTones(syllables);
  return evidence.map((phoneme, index) => ({
    ...phoneme,
    ...judgements[index],
    toneProbabilities: toneProbabilities.get(index),
  }));
}

export async function scoreTake(models: Models, request: ScoringRequest): Promise<ScoringResult> {
  const { preparedText, reference } = request;
  if (preparedText.words.length === 0) {
    throw new RangeError(`text has nothing to pronounce in ${preparedText.lang}`);
  }
  const alignedTake = await alignRecording(models, request);
  if (alignedTake === null) return { status: 'noSpeech' };
  const take = restoreSkippedWord(alignedTake);
  const pitch = trackPitch(take.features);
  const originalTimings = getOriginalTimings(preparedText, reference);
  const saidWords = selectSaidWords(take, await judgeTake(models, take, pitch, originalTimings));
  const speechRuns = findSpeechRuns(take, pitch);
  // A word needs no voiced run, since a creaky third tone has no measurable pitch.
  const hasOtherSpeech = speechRuns.length > 0 && take.speechShare >= MIN_SPEECH_SHARE;
  if (saidWords.length === 0 && !hasOtherSpeech) return { status: 'noSpeech' };

  const speechRange = findSpeechRange(take, [...speechRuns, ...saidWords]);
  const analysis = { take, pitch, saidWords, speechRange, originalTimings };
  return { status: 'scored', assessment: assessTake(request, analysis) };
}
