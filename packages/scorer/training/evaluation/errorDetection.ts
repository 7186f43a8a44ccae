import type { WordScore } from '@cuebird/domain/scoring/assessment';
import { FAIR_SCORE_MIN } from '@cuebird/domain/scoring/scoreRules';
import { compact } from 'es-toolkit';

import type { Scorer } from '../../src/scorerTypes';
import type { PreparedWord } from '../../src/text/preparedText';
import { type AlteredWord, alterTone, alterWord, listConfusions } from '../minimalPairs';
import { createRandom, type Random } from '../random';
import { groupFluentSpeakers, type ScoredRecording, scoreSamples } from './scoreRecording';
import { formatRate } from './statistics';

/** On average. Every word that could be changed counts among the true words. */
const TRIALS_PER_RECORDING = 6;

type Alter = (word: PreparedWord, recording: ScoredRecording, random: Random) => AlteredWord | null;

function isMarked({ phonemeScores }: WordScore): boolean {
  return phonemeScores.some(({ score }) => score < FAIR_SCORE_MIN);
}

/** For each sound or tone that the scorer says it heard, returns whether saidWord has it. */
function checkNamedSounds({ phonemeScores }: WordScore, saidWord: PreparedWord): boolean[] {
  const said = saidWord.pronunciations
    .flat()
    .flatMap(({ phoneme, tones = [] }) => [phoneme, ...tones]);
  const named = compact(phonemeScores.flatMap(({ heardAs, tone }) => [heardAs, tone?.heardAs]));
  return named.map((sound) => said.includes(sound));
}

/** Each trial changes one word of the text, and leaves the audio as it is. */
async function measureMinimalPairs(
  scorer: Scorer,
  recordings: ScoredRecording[],
  alter: Alter,
): Promise<object> {
  const isChangedWordMarked: boolean[] = [];
  const isTrueWordMarked: boolean[] = [];
  const isNamedSoundSaid: boolean[] = [];
  for (const recording of recordings) {
    const { id, preparedText, samples, scores } = recording;
    const random = createRandom(id);
    const trials = preparedText.words.flatMap((word, index) => {
      const altered = alter(word, recording, random);
      return altered ? { index, word, alteredWord: altered.word } : [];
    });
    for (const { index, word, alteredWord } of trials) {
      isTrueWordMarked.push(isMarked(scores.wordScores[index]));
      if (!random.drawFlag(TRIALS_PER_RECORDING / trials.length)) continue;
      const words = preparedText.words.with(index, alteredWord);
      const { wordScores } = await scoreSamples(scorer, samples, { ...preparedText, words });
      isChangedWordMarked.push(isMarked(wordScores[index]));
      isNamedSoundSaid.push(...checkNamedSounds(wordScores[index], word));
    }
  }
  return {
    'changed words marked': formatRate(isChangedWordMarked),
    'true words marked': formatRate(isTrueWordMarked),
    '"sounded like" is right': formatRate(isNamedSoundSaid),
  };
}

export async function reportErrorDetection(
  scorer: Scorer,
  recordings: ScoredRecording[],
  title: string,
): Promise<void> {
  const groups = groupFluentSpeakers(recordings);
  const rows: Record<string, object> = {};
  for (const [name, group] of Object.entries(groups)) {
    rows[name] = await measureMinimalPairs(scorer, group, (word, { language }, random) =>
      alterWord(word, language, listConfusions, random),
    );
  }
  rows['zh tones'] = await measureMinimalPairs(scorer, groups.zh, (word, _, random) =>
    alterTone(word, random),
  );
  console.log(`Minimal pairs in ${title}`);
  console.table(rows);
}
