import { isEqual, isNotNil, mean, randomInt, range, shuffle } from 'es-toolkit';
import { z } from 'zod';

import { scoreSchema, type Assessment } from '../scoring/assessment';
import { listSoundScores } from '../works/weakPoints';
import { exerciseSchema, type Exercise, type Question } from './lesson';

const FULL_SCORE = 100;

/** A run through a lesson's exercises. It is plain JSON, so that the app can save every step. */
export const practiceSchema = z.object({
  /** The lesson's exercises, followed by the questions that were answered wrongly. */
  exercises: z.array(exerciseSchema),
  /** The number of exercises that count toward the score, which leaves out the repeats. */
  scoredCount: z.int(),
  /** One for each answered exercise; null when it was skipped. */
  scores: z.array(scoreSchema.nullable()),
  /** The answer whose feedback is showing; null while the learner is answering. */
  chosenIndexes: z.array(z.int()).nullable(),
});
type Practice = z.infer<typeof practiceSchema>;

export type PracticeEvent =
  | { type: 'answered'; chosenIndexes: number[] }
  | { type: 'feedbackDismissed' }
  | { type: 'spoken'; score: number }
  | { type: 'skipped' };

function shuffleOptions(question: Question): Question {
  const order = shuffle(range(question.options.length));
  const answerIndexes =
    question.type === 'listen'
      ? [randomInt(order.length)]
      : question.answerIndexes.map((index) => order.indexOf(index));
  if (isEqual(answerIndexes, range(order.length))) return shuffleOptions(question);
  return { ...question, options: order.map((index) => question.options[index]), answerIndexes };
}

/** Listening exercises are left out when the device has no voice for the language. */
export function startPractice(lessonExercises: Exercise[], hasVoice: boolean): Practice {
  const exercises = lessonExercises
    .filter(({ type }) => hasVoice || type !== 'listen')
    .map((exercise) => (exercise.type === 'speak' ? exercise : shuffleOptions(exercise)));
  return { exercises, scoredCount: exercises.length, scores: [], chosenIndexes: null };
}

export function isAnswerCorrect(question: Question, chosenIndexes: number[]): boolean {
  // Texts are compared, because a sentence may contain the same word twice.
  const listTexts = (indexes: number[]): string[] =>
    indexes.map((index) => question.options[index].text);
  return isEqual(listTexts(chosenIndexes), listTexts(question.answerIndexes));
}

/** Returns the index of the exercise on screen, which is exercises.length after the last one. */
export function getExerciseIndex({ scores, chosenIndexes }: Practice): number {
  return chosenIndexes ? scores.length - 1 : scores.length;
}

export function reducePractice(practice: Practice, event: PracticeEvent): Practice {
  if (event.type === 'feedbackDismissed') return { ...practice, chosenIndexes: null };

  const { exercises, scores, scoredCount } = practice;
  const exercise = exercises.at(scores.length);
  if (!exercise || practice.chosenIndexes) return practice;
  if (event.type === 'skipped') return { ...practice, scores: [...scores, null] };
  if (exercise.type === 'speak') {
    return event.type === 'spoken' ? { ...practice, scores: [...scores, event.score] } : practice;
  }
  if (event.type === 'spoken') return practice;

  const isCorrect = isAnswerCorrect(exercise, event.chosenIndexes);
  const needsRepeat = !isCorrect && scores.length < scoredCount;
  return {
    scoredCount,
    exercises: needsRepeat ? [...exercises, shuffleOptions(exercise)] : exercises,
    scores: [...scores, isCorrect ? FULL_SCORE : 0],
    chosenIndexes: event.chosenIndexes,
  };
}

/** Returns the mean score of the first attempts, or null when every exercise was skipped. */
export function calculatePracticeScore({ scores, scoredCount }: Practice): number | null {
  const firstScores = scores.slice(0, scoredCount).filter(isNotNil);
  return firstScores.length > 0 ? Math.round(mean(firstScores)) : null;
}

/** A word said with the wrong target sound scores no higher than that sound does. */
export function calculateSpokenScore(
  { score, wordScores }: Pick<Assessment, 'score' | 'wordScores'>,
  soundId: string | null,
): number {
  const targetSounds = listSoundScores(wordScores).filter((sound) => sound.soundId === soundId);
  return Math.min(score, ...targetSounds.map((sound) => sound.score));
}
