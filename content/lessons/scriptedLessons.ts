import path from 'node:path';

import {
  getStudyLanguage,
  type LearningLanguage,
  type LocalizedText,
} from '@cuebird/domain/languages';
import type { Exercise, Lesson, LessonModule, Phrase } from '@cuebird/domain/lessons/lesson';
import { parseExample } from '@cuebird/domain/sounds/example';
import { range, windowed } from 'es-toolkit';
import { z } from 'zod';

import { readYamlFile } from '../renderer/tools/readYamlFile';
import { lessonScriptSchema, type LessonScript, type PhraseScript } from './lessonScript';

const LETTER_OPTION_COUNT = 3;
const LETTER_CONTRAST_STEP = 2;
/** Kana are asked out of chart order, which would give each answer away. */
const KANA_QUESTION_STEP = 3;
const DEFAULT_SPEAKING_COUNT = 2;

function createPhrase(
  { text, british, speech, en, zh }: PhraseScript,
  lang: LearningLanguage,
): Phrase {
  const example = parseExample((lang === 'en-GB' && british) || text);
  return { ...example, speech: speech ?? example.text, translations: { en, zh } };
}

function createPreview(examples: Phrase[], module: LessonModule): string {
  const texts = examples.map(({ text }) => text);
  return module === 'grammar' ? texts[0] : texts.map((text) => text.replace(' ', '')).join('  ');
}

function hideReading(phrase: Phrase): Phrase {
  return { ...phrase, reading: null };
}

/** Asks for the romaji of each kana, among those of the kana that follow it. */
function createKanaQuestions(kana: Phrase[], tip: LocalizedText): Exercise[] {
  const romaji = kana.map(({ reading }) => createPhrase({ text: reading ?? '' }, 'ja'));
  const indexes = range(KANA_QUESTION_STEP).flatMap((start) =>
    range(start, kana.length, KANA_QUESTION_STEP),
  );
  return indexes.map((index) => ({
    type: 'choice',
    task: 'reading',
    prompt: hideReading(kana[index]),
    options: range(LETTER_OPTION_COUNT).map((offset) => romaji[(index + offset) % romaji.length]),
    answerIndexes: [0],
    tip,
  }));
}

function buildLesson(script: LessonScript, lang: LearningLanguage, module: LessonModule): Lesson {
  const { badge, level, title, explanation, rule: tip } = script;
  const createPhrases = (texts: string[]): Phrase[] =>
    texts.map((text) => createPhrase({ text }, lang));
  const examples = script.examples.map((example) => createPhrase(example, lang));
  const contrasts = script.contrasts.map(createPhrases);
  const isAlphabet = module === 'alphabet';
  const listeningSets = isAlphabet
    ? windowed(examples.map(hideReading), LETTER_OPTION_COUNT, LETTER_CONTRAST_STEP)
    : contrasts;
  const speakingPrompts = script.speaking
    ? createPhrases(script.speaking)
    : examples.slice(0, DEFAULT_SPEAKING_COUNT);

  const exercises: Exercise[] = [
    ...(isAlphabet && lang === 'ja' ? createKanaQuestions(examples, tip) : []),
    ...script.questions.map((question): Exercise => ({
      type: 'choice',
      task: question.task,
      prompt: createPhrase(question, lang),
      options: createPhrases(question.options),
      answerIndexes: [0],
      tip,
    })),
    ...listeningSets.map((options): Exercise => ({
      type: 'listen',
      options,
      answerIndexes: [0],
      tip,
    })),
    ...script.sentences.map(({ parts, ...translations }): Exercise => ({
      type: 'order',
      translations,
      options: createPhrases(parts),
      answerIndexes: range(parts.length),
      tip,
    })),
    ...speakingPrompts.map((prompt): Exercise => ({ type: 'speak', prompt, soundId: null })),
  ];
  const heading = { id: `${module}-${script.id}`, module, badge, level, title, rule: tip };
  return {
    ...heading,
    soundKind: null,
    preview: createPreview(examples, module),
    explanation,
    examples,
    contrasts,
    exercises,
  };
}

export function readScriptedLessons(lang: LearningLanguage, module: LessonModule): Lesson[] {
  const filePath = path.join(import.meta.dirname, getStudyLanguage(lang), `${module}.yaml`);
  return readYamlFile(filePath, z.array(lessonScriptSchema)).map((script) =>
    buildLesson(script, lang, module),
  );
}
