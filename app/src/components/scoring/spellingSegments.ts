import { getScoreGrade, type ScoreGrade } from '@cuebird/domain/scoring/scoreRules';

export interface ScoredLetters {
  startOffset: number;
  endOffset: number;
  score: number;
}

/** Splits spelling into runs of one grade. A letter has the grade of its weakest sound. */
export function splitByGrade(
  spelling: string,
  sounds: ScoredLetters[],
): { text: string; grade: ScoreGrade }[] {
  const segments: { text: string; grade: ScoreGrade }[] = [];
  for (let offset = 0; offset < spelling.length; offset++) {
    const scores = sounds
      .filter((sound) => sound.startOffset <= offset && offset < sound.endOffset)
      .map((sound) => sound.score);
    const grade = getScoreGrade(Math.min(100, ...scores));
    const lastSegment = segments.at(-1);
    if (lastSegment?.grade === grade) lastSegment.text += spelling[offset];
    else segments.push({ text: spelling[offset], grade });
  }
  return segments;
}
