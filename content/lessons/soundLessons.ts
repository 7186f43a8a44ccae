import type { LearningLanguage, LocalizedText } from '@cuebird/domain/languages';
import {
  getSoundLessonId,
  type Exercise,
  type Lesson,
  type Phrase,
} from '@cuebird/domain/lessons/lesson';
import type { Example } from '@cuebird/domain/sounds/example';
import { listSoundGuides, type SoundGuide } from '@cuebird/domain/sounds/soundGuide';
import { uniqBy } from 'es-toolkit';

const SPEAKING_COUNT = 4;

const TONE_TITLES: Record<string, LocalizedText> = {
  tone1: { en: 'First tone', zh: '第一声' },
  tone2: { en: 'Second tone', zh: '第二声' },
  tone3: { en: 'Third tone', zh: '第三声' },
  tone4: { en: 'Fourth tone', zh: '第四声' },
  tone5: { en: 'Neutral tone', zh: '轻声' },
};

function createPhrase(example: Example): Phrase {
  return { ...example, speech: example.text, translations: {} };
}

function getTitle({ soundId, notation, examples: [{ text }] }: SoundGuide): LocalizedText {
  return (
    TONE_TITLES[soundId] ?? { en: `${notation} as in “${text}”`, zh: `“${text}”中的 ${notation}` }
  );
}

function buildLesson(guide: SoundGuide): Lesson {
  const { soundId, confusions } = guide;
  const listening = confusions.flatMap(({ pairs, tip }) =>
    pairs.map((pair): Exercise => ({
      type: 'listen',
      options: pair.map(createPhrase),
      answerIndexes: [0],
      tip,
    })),
  );
  // Both words of a pair are said, so that the learner makes the contrast.
  const pairWords = confusions.flatMap((confusion) =>
    confusion.pairs.slice(0, 1).flatMap(([example, confusedExample]) => [
      { example, soundId },
      { example: confusedExample, soundId: confusion.soundId },
    ]),
  );
  const exampleWords = guide.examples.map((example) => ({ example, soundId }));
  const speaking = uniqBy([...pairWords, ...exampleWords], ({ example }) => example.text)
    .slice(0, SPEAKING_COUNT)
    .map((word): Exercise => ({
      type: 'speak',
      prompt: createPhrase(word.example),
      soundId: word.soundId,
    }));

  return {
    id: getSoundLessonId(soundId),
    module: 'pronunciation',
    badge: guide.notation,
    title: getTitle(guide),
    rule: guide.cue,
    level: null,
    soundKind: guide.kind,
    preview: guide.examples[0].reading ?? guide.examples[0].text,
    explanation: guide.detail,
    examples: guide.examples.map(createPhrase),
    contrasts: confusions.flatMap(({ pairs }) => pairs.map((pair) => pair.map(createPhrase))),
    exercises: [...listening, ...speaking],
  };
}

export function buildSoundLessons(lang: LearningLanguage): Lesson[] {
  return listSoundGuides(lang).map(buildLesson);
}
