import type { WordScore } from '@cuebird/domain/scoring/assessment';
import { FAIR_SCORE_MIN, GOOD_SCORE_MIN } from '@cuebird/domain/scoring/scoreRules';
import { compact, groupBy, sortBy } from 'es-toolkit';

import type { Scorer } from '../../src/scorerTypes';
import type { PreparedWord } from '../../src/text/preparedText';
import { isLearner } from '../corpus/speakerGroups';
import { type AlteredWord, alterTone, alterWord, listConfusions } from '../minimalPairs';
import { createRandom, type Random } from '../random';
import { type ScoredRecording, scoreSamples } from './scoreRecording';
import { formatRate } from './statistics';

const MAX_WRONG_TEXT_OVERALL = 30;
const MIN_FLUENT_RATING = 9;
const TRIALS_PER_RECORDING = 3;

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

/** Scores each recording against the text of the one nearest to it in duration. */
async function measureSentences(scorer: Scorer, recordings: ScoredRecording[]): Promise<object> {
  const isRejected: boolean[] = [];
  for (const { samples, text } of recordings) {
    const [other] = sortBy(
      recordings.filter((candidate) => candidate.text !== text),
      [(candidate) => Math.abs(candidate.samples.length - samples.length)],
    );
    const { overall } = await scoreSamples(scorer, samples, other.preparedText);
    isRejected.push(overall <= MAX_WRONG_TEXT_OVERALL);
  }
  return {
    'score 80+': formatRate(recordings.map(({ scores }) => scores.score >= GOOD_SCORE_MIN)),
    'overall 80+': formatRate(recordings.map(({ scores }) => scores.overall >= GOOD_SCORE_MIN)),
    'other text: overall 30 or less': formatRate(isRejected),
  };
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
    for (let trial = 0; trial < TRIALS_PER_RECORDING; trial++) {
      const [index, word] = random.drawItem([...preparedText.words.entries()]);
      const altered = alter(word, recording, random);
      if (altered === null) continue;
      const words = preparedText.words.with(index, altered.word);
      const { wordScores } = await scoreSamples(scorer, samples, { ...preparedText, words });
      isChangedWordMarked.push(isMarked(wordScores[index]));
      isNamedSoundSaid.push(...checkNamedSounds(wordScores[index], word));
      isTrueWordMarked.push(isMarked(scores.wordScores[index]));
    }
  }
  return {
    'changed words marked': formatRate(isChangedWordMarked),
    'true words marked': formatRate(isTrueWordMarked),
    '"sounded like" is right': formatRate(isNamedSoundSaid),
  };
}

export async function reportNativeSpeech(
  scorer: Scorer,
  recordings: ScoredRecording[],
): Promise<void> {
  const natives = recordings.filter((recording) => !isLearner(recording));
  const groups = {
    ...groupBy(natives, ({ lang }) => lang),
    'fluent learners': recordings.filter(
      ({ labels }) => labels && labels.total >= MIN_FLUENT_RATING,
    ),
  };
  const sentences: Record<string, object> = {};
  const pairs: Record<string, object> = {};
  for (const [name, group] of Object.entries(groups)) {
    sentences[name] = await measureSentences(scorer, group);
    pairs[name] = await measureMinimalPairs(scorer, group, (word, { language }, random) =>
      alterWord(word, language, listConfusions, random),
    );
  }
  pairs['zh tones'] = await measureMinimalPairs(scorer, groups.zh, (word, _, random) =>
    alterTone(word, random),
  );
  console.log('Native and fluent sentences');
  console.table(sentences);
  console.log('Minimal pairs');
  console.table(pairs);
}
