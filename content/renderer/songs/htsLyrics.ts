import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { isVowel } from '@cuebird/domain/sounds/inventories';
import type { ExpectedPhoneme, PreparedWord } from '@cuebird/scorer/text/preparedText';
import { minBy } from 'es-toolkit';
import { temporaryDirectoryTask } from 'tempy';
import { toKatakana } from 'wanakana';

import { readAudioFile } from '../audio/audioFiles';
import { sliceAudio } from '../audio/samples';
import { runProgram } from '../tools/runProgram';
import {
  getJapaneseVoicePath,
  HTS_GAIN_DB,
  runOpenJtalk,
  SLT_VOICE_PATH,
  writeFestivalLabels,
} from '../voices/speechEngines';
import type { LyricEngine, SpokenLyrics } from './lyricEngine';

const LABEL_UNITS_PER_MS = 10_000;
/** A context label starts `a^b-c+d`, where c is the phone. Japanese ん (N) takes a note. */
const NUCLEUS_PATTERN = /^[^-]+-([aeiou][a-z]?|N)\+/;
/** Below the default of 0.5, so that weak vowels are voiced. */
const VOICING_THRESHOLD = 0.2;
/** Slow speech has steadier vowels to hold. */
const SPEAKING_RATE = 0.75;
const PARTICLE_PRONUNCIATIONS: Record<string, string> = { は: 'わ', へ: 'え' };
/** A schwa after one of these is the end of a British diphthong, as in "fair". */
const CENTRING_VOWELS = ['EH', 'IH', 'UH'];

interface Label {
  startMs: number;
  endMs: number;
  context: string;
}

/** Reads the rows of the form `start end context`. */
async function readLabels(filePath: string): Promise<Label[]> {
  const rows = (await readFile(filePath, 'utf8')).matchAll(/^(\d+) (\d+) (\S+)$/gm);
  return [...rows].map(([, start, end, context]) => ({
    startMs: Number(start) / LABEL_UNITS_PER_MS,
    endMs: Number(end) / LABEL_UNITS_PER_MS,
    context,
  }));
}

/** Synthesizes text.lab in directory, without its first and last labels, which are silence. */
async function speakLabels(directory: string, voicePath: string): Promise<SpokenLyrics> {
  const voiceArgs = ['-m', voicePath, '-r', SPEAKING_RATE, '-u', VOICING_THRESHOLD];
  const outputArgs = ['-g', HTS_GAIN_DB, '-od', 'timed.lab', '-ow', 'source.wav'];
  await runProgram('hts_engine', [...voiceArgs, ...outputArgs, 'text.lab'], directory);
  const labels = (await readLabels(path.join(directory, 'timed.lab'))).slice(1, -1);
  const samples = await readAudioFile(path.join(directory, 'source.wav'));
  return {
    samples: sliceAudio(samples, labels[0].startMs, labels[labels.length - 1].endMs),
    phones: labels.map(({ startMs, endMs, context }) => ({
      durationMs: endMs - startMs,
      isNucleus: NUCLEUS_PATTERN.test(context),
    })),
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
  return (minBy(pronunciations, countVowels) ?? []).filter(
    ({ phoneme }, index, phonemes) =>
      phoneme !== 'AH' || !CENTRING_VOWELS.includes(phonemes[index - 1]?.phoneme),
  );
}

/** Festival sings the scorer's pronunciations, which makes British songs non-rhotic. */
function createLexiconCommand(word: PreparedWord): string {
  const spelling = JSON.stringify(word.text.toLowerCase());
  const phones = getSungPhonemes(word).map(toFestivalPhone).join(' ');
  return `(lex.add.entry (list ${spelling} nil (lex.syllabify.phstress '(${phones}))))`;
}

export const englishLyricEngine: LyricEngine = {
  countSyllables: (word) => countVowels(getSungPhonemes(word)),

  speakLyrics: (words) =>
    temporaryDirectoryTask(async (directory) => {
      await writeFestivalLabels(directory, words.map((word) => word.text.toLowerCase()).join(' '), [
        // Phrase breaks then follow only punctuation, and the text has none.
        "(Parameter.set 'Phrase_Method 'cart_tree)",
        '(set! phrase_cart_tree simple_phrase_cart_tree)',
        ...words.map(createLexiconCommand),
      ]);
      return speakLabels(directory, SLT_VOICE_PATH);
    }),
};

function getSungKana({ text, reading }: PreparedWord): string {
  return toKatakana(PARTICLE_PRONUNCIATIONS[text] ?? reading ?? text);
}

export const japaneseLyricEngine: LyricEngine = {
  countSyllables: (word) => getSungKana(word).replace(/[ャュョッ]/g, '').length,

  speakLyrics: (words, voice) =>
    temporaryDirectoryTask(async (directory) => {
      const voicePath = getJapaneseVoicePath(voice.source);
      const kana = words.map(getSungKana).join('');
      await runOpenJtalk(directory, kana, ['-m', voicePath, '-ot', 'trace.txt']);
      // Open JTalk writes a devoiced vowel in upper case. In song, every vowel is voiced.
      const contexts = (await readLabels(path.join(directory, 'trace.txt'))).map(({ context }) =>
        context.replace(/[AIUEO](?!:)/g, (vowel) => vowel.toLowerCase()),
      );
      await writeFile(path.join(directory, 'text.lab'), contexts.join('\n'));
      return speakLabels(directory, voicePath);
    }),
};
