import {
  getAudioFileName,
  loadItemBank,
  type AudioAccent,
  type BankItem,
} from '@cuebird/content/level-test/itemBank';
import { CEFR_LEVELS } from '@cuebird/domain/languages';
import {
  ITEMS_PER_LEVEL,
  LEVEL_TEST_ITEM_COUNT,
  LEVEL_TEST_SKILLS,
} from '@cuebird/domain/lessons/levelTest';
import { range, sample, shuffle } from 'es-toolkit';

import { getAudioKey } from './levelTestAudio';
import type { DrawnItem } from './tables';

function createDrawnItem(item: BankItem, accent: AudioAccent): DrawnItem {
  const options = shuffle(item.options);
  return {
    bankItemId: item.id,
    level: item.level,
    skill: item.skill,
    passage: item.passage ?? null,
    audioKey: item.script ? getAudioKey(getAudioFileName(item, accent)) : null,
    transcript: item.script?.map(([, text]) => text).join('\n') ?? null,
    question: item.question,
    options,
    answerIndex: options.indexOf(item.options[0]),
    explanation: item.explanation,
  };
}

/** Draws two items of each level, the easiest first, and three of each skill. */
export function drawItems(accent: AudioAccent, recentItemIds: string[]): DrawnItem[] {
  const skills = shuffle(LEVEL_TEST_SKILLS);
  return range(LEVEL_TEST_ITEM_COUNT).map((index) => {
    const level = CEFR_LEVELS[Math.floor(index / ITEMS_PER_LEVEL)];
    const skill = skills[index % skills.length];
    const candidates = loadItemBank().filter(
      (item) => item.level === level && item.skill === skill && !recentItemIds.includes(item.id),
    );
    return createDrawnItem(sample(candidates), accent);
  });
}
