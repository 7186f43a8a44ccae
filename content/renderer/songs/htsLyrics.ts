import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { isVowel } from '@cuebird/domain/sounds/inventories';
import type { ExpectedPhoneme, PreparedWord } from '@cuebird/scorer/text/preparedText';
import { minBy } from 'es-toolkit';
import { temporaryDirectoryTask } from 'tempy';
import { toKatakana } from 'wanakana';

import { readAudioFile } from '../audio/audioFiles';
import { runProgram } from '../tools/runProgram';
import {
  getJapaneseVoicePath,
  HTS_GAIN_DB,
  runOpenJtalk,
  SLT_VOICE_PATH,
  writeFestivalLabels,
} from '../voices/speechEngines';
import { alignPhones, type Phone } from './alignPhones';
import type { LyricEngine, TimedLyrics } from './lyricEngine';
import type { SungLine } from './timeMelody';

const LABEL_UNITS_PER_MS = 10_000;
/** A context label starts `a^b-c+d`, where c is the phone. Japanese ん (N) takes a note. */
const NUCLEUS_PATTERN = /^[^-]+-([aeiou][a-z]?|N)\+/;
/** Below the default of 0.5, so that a held vowel stays voiced to its end. */
const VOICING_THRESHOLD = 0.2;
const PARTICLE_PRONUNCIATIONS: Record<string, string> = { は: 'わ', へ: 'え' };

/** Reads rows of `start end context`. */
async function readLabels(labelPath: string): Promise<(Phone & { context: string })[]> {
  const rows = (await readFile(labelPath, 'utf8')).matchAll(/^(\d+) (\d+) (\S+)$/gm);
  return [...rows].map(([, start, end, spokenContext]) => {
    // Open JTalk writes a devoiced vowel in upper case. In song, every vowel is voiced.
    const context = spokenContext.replace(/[AIUEO](?!:)/g, (vowel) => vowel.toLowerCase());
    const durationMs = (Number(end) - Number(start)) / LABEL_UNITS_PER_MS;
    return { context, durationMs, isNucleus: NUCLEUS_PATTERN.test(context) };
  });
}

/** Synthesizes spoken.lab in directory again, with the rhythm of line. */
async function speakInRhythm(
  directory: string,
  voicePath: string,
  { syllables, durationMs }: SungLine,
): Promise<TimedLyrics> {
  // The first and last labels are silence.
  const labels = await readLabels(path.join(directory, 'spoken.lab'));
  const boundaries = [
    0,
    ...alignPhones(labels.slice(1, -1), syllables),
    syllables[syllables.length - 1].endMs,
    durationMs,
  ].map((timeMs) => Math.round(timeMs * LABEL_UNITS_PER_MS));
  const rows = labels.map(
    ({ context }, index) => `${boundaries[index]} ${boundaries[index + 1]} ${context}\n`,
  );
  await writeFile(path.join(directory, 'sung.lab'), rows);

  const voiceArgs = ['-m', voicePath, '-u', VOICING_THRESHOLD, '-g', HTS_GAIN_DB];
  await runProgram('hts_engine', [...voiceArgs, '-vp', '-ow', 'sung.wav', 'sung.lab'], directory);
  return {
    samples: await readAudioFile(path.join(directory, 'sung.wav')),
    segments: [{ sourceMs: durationMs, targetMs: durationMs }],
  };
}

function toFestivalPhone({ phoneme, stress }: ExpectedPhoneme): string {
  return `${phoneme.toLowerCase()}${stress ?? ''}`.replace('ah0', 'ax0');
}

function countVowels(phonemes: ExpectedPhoneme[]): number {
  return phonemes.filter(({ phoneme }) => isVowel('en', phoneme)).length;
}

/** Lyrics use the form of a word with the fewest syllables: "dia-mond", "ev-ry". */
function getSungPhonemes({ pronunciations }: PreparedWord): ExpectedPhoneme[] {
  return minBy(pronunciations, countVowels) ?? [];
}

/** Festival sings the scorer's pronunciations, which makes British songs non-rhotic. */
function createLexiconCommand(word: PreparedWord): string {
  const spelling = JSON.stringify(word.text.toLowerCase());
  const phones = getSungPhonemes(word).map(toFestivalPhone).join(' ');
  return `(lex.add.entry (list ${spelling} nil (lex.syllabify.phstress '(${phones}))))`;
}

export const englishLyricEngine: LyricEngine = {
  countSyllables: (word) => countVowels(getSungPhonemes(word)),

  speakLyrics: (words, line) =>
    temporaryDirectoryTask(async (directory) => {
      await writeFestivalLabels(directory, words.map((word) => word.text.toLowerCase()).join(' '), [
        // Phrase breaks then follow only punctuation, and the text has none.
        "(Parameter.set 'Phrase_Method 'cart_tree)",
        '(set! phrase_cart_tree simple_phrase_cart_tree)',
        ...words.map(createLexiconCommand),
      ]);
      const args = ['-m', SLT_VOICE_PATH, '-od', 'spoken.lab', 'text.lab'];
      await runProgram('hts_engine', args, directory);
      return speakInRhythm(directory, SLT_VOICE_PATH, line);
    }),
};

function getSungKana({ text, reading }: PreparedWord): string {
  return toKatakana(PARTICLE_PRONUNCIATIONS[text] ?? reading ?? text);
}

export const japaneseLyricEngine: LyricEngine = {
  countSyllables: (word) => getSungKana(word).replace(/[ャュョッ]/g, '').length,

  speakLyrics: (words, line, voice) =>
    temporaryDirectoryTask(async (directory) => {
      const voicePath = getJapaneseVoicePath(voice.source);
      const kana = words.map(getSungKana).join('');
      await runOpenJtalk(directory, kana, ['-m', voicePath, '-ot', 'spoken.lab']);
      return speakInRhythm(directory, voicePath, line);
    }),
};
