import { describe, expect, it } from 'vitest';

import { calculateWorkScores } from '../report';
import { findWeakPoints } from '../weakPoints';

const TIME_RANGE = { startMs: 0, endMs: 400 };

function createWord(text, phonemeScore, timeRange = TIME_RANGE) {
  const phonemeScores = [{ startOffset: 0, endOffset: 2, heardAs: null, ...phonemeScore }];
  return { text, reading: null, score: phonemeScore.score, timeRange, phonemeScores };
}

function findInWords(...wordScores) {
  return findWeakPoints([
    { line: { words: wordScores.map(() => TIME_RANGE) }, wordScores, takeAudioUrl: '/take' },
  ]);
}

describe('findWeakPoints', () => {
  it('ranks a sound that is often weak above a single lower score', () => {
    const weakPoints = findInWords(
      createWord('very', { phoneme: 'V', score: 40 }),
      createWord('think', { phoneme: 'TH', score: 50 }),
      createWord('three', { phoneme: 'TH', score: 54 }),
    );

    expect(weakPoints).toMatchObject([
      { soundId: 'TH', score: 52, occurrenceCount: 2 },
      { soundId: 'V' },
    ]);
  });

  it('names the commonest substitute', () => {
    const words = ['F', 'S', 'S', null].map((heardAs) =>
      createWord('think', { phoneme: 'TH', score: 30, heardAs }),
    );

    expect(findInWords(...words)[0].heardAs).toBe('S');
  });

  it('ignores the sounds of an omitted word', () => {
    expect(findInWords(createWord('think', { phoneme: 'TH', score: 0 }, null))).toEqual([]);
  });

  it('reports a wrong Mandarin tone and not its final', () => {
    const word = createWord('马', {
      phoneme: 'a',
      score: 35,
      tone: { expected: 3, heardAs: 1, score: 20 },
    });

    expect(findInWords(word)).toMatchObject([{ soundId: 'tone3', heardAs: 'tone1' }]);
  });
});

describe('calculateWorkScores', () => {
  function createAssessment(wordCount, scores) {
    return {
      wordScores: Array(wordCount),
      accuracy: 100,
      fluency: 100,
      completeness: 100,
      intonation: null,
      ...scores,
    };
  }

  it('weights accuracy, fluency and completeness 4:3:3', () => {
    expect(calculateWorkScores([createAssessment(5, { accuracy: 50, fluency: 80 })]).overall).toBe(
      74,
    );
  });

  it('weights each line by its word count', () => {
    expect(
      calculateWorkScores([createAssessment(9, {}), createAssessment(1, { completeness: 0 })])
        .completeness,
    ).toBe(90);
  });

  it('leaves intonation out of the overall score', () => {
    expect(calculateWorkScores([createAssessment(5, { intonation: { score: 10 } })])).toMatchObject(
      { overall: 100, intonation: 10 },
    );
  });
});
