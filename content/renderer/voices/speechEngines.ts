import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { toKatakana } from 'wanakana';

import { runProgram } from '../tools/runProgram';
import type { Utterance, Voice } from './voice';

export const SLT_VOICE_PATH =
  '/usr/share/festival/voices/us/cmu_us_slt_arctic_hts/hts/cmu_us_slt_arctic_hts.htsvoice';
const OPEN_JTALK_DICTIONARY_DIRECTORY = '/var/lib/mecab/dic/open-jtalk/naist-jdic';
const JAPANESE_VOICE_DIRECTORY = '/usr/local/share/hts-voice';
/** Mei clips at the default gain of 0 dB. */
export const HTS_GAIN_DB = -6;

export function getJapaneseVoicePath(source: Voice['source']): string {
  const name = source === 'mei' ? 'mei_normal' : 'nitech_jp_atr503_m001';
  const voicePath = path.join(JAPANESE_VOICE_DIRECTORY, `${name}.htsvoice`);
  if (!existsSync(voicePath)) {
    throw new Error(`${voicePath} is missing. docs/content.md lists the prerequisites.`);
  }
  return voicePath;
}

export async function runOpenJtalk(
  directory: string,
  text: string,
  args: (string | number)[],
): Promise<void> {
  await writeFile(path.join(directory, 'text.txt'), text);
  const dictionaryArgs = ['-x', OPEN_JTALK_DICTIONARY_DIRECTORY];
  await runProgram('open_jtalk', [...dictionaryArgs, ...args, 'text.txt'], directory);
}

/** Writes the HTS context labels of English text to text.lab, after the Scheme setupCommands. */
export async function writeFestivalLabels(
  directory: string,
  text: string,
  setupCommands: string[] = [],
): Promise<void> {
  const commands = [
    '(voice_cmu_us_slt_arctic_hts)',
    "(Parameter.set 'Synth_Method (lambda (utterance) utterance))",
    ...setupCommands,
    `(hts_dump_feats (SynthText ${JSON.stringify(text)}) hts_feats_list "text.lab")`,
  ];
  await writeFile(path.join(directory, 'labels.scm'), commands.join('\n'));
  await runProgram('festival', ['--batch', 'labels.scm'], directory);
}

/** The English engines read only ASCII punctuation. */
function toAsciiPunctuation(text: string): string {
  return text
    .replace(/[‘’]/g, "'")
    .replace(/[“”"]/g, '')
    .replace(/\s*[—–…]\s*/g, ', ');
}

/** Writes the utterance in its unmodified source voice to source.wav in directory. */
type SpeechEngine = (directory: string, utterance: Utterance) => Promise<void>;

const speakWithFestival: SpeechEngine = async (directory, { text, speed }) => {
  await writeFestivalLabels(directory, toAsciiPunctuation(text));
  const args = ['-m', SLT_VOICE_PATH, '-r', speed, '-ow', 'source.wav', 'text.lab'];
  await runProgram('hts_engine', args, directory);
};

const speakWithFlite: SpeechEngine = (directory, { text, speed }) => {
  const voiceArgs = ['-voice', 'rms', '--setf', `duration_stretch=${1 / speed}`];
  const args = [...voiceArgs, '-t', toAsciiPunctuation(text), '-o', 'source.wav'];
  return runProgram('flite', args, directory);
};

const speakWithPico: SpeechEngine = async (directory, { text, speed }) => {
  // The module is 12 MB of JavaScript, so it loads only when a British line has changed.
  const { default: runPico2wave } = await import('pico2wave.js');
  const markup = `<speed level="${Math.round(speed * 100)}">${toAsciiPunctuation(text)}</speed>`;
  const { FS } = runPico2wave({
    arguments: ['--wave=source.wav', '--lang=en-GB', markup],
    // In its Node environment, the module exits the process when it finishes.
    ENVIRONMENT: 'WORKER',
    noExitRuntime: true,
  });
  await writeFile(path.join(directory, 'source.wav'), FS.readFile('source.wav'));
};

const speakWithOpenJtalk: SpeechEngine = (directory, utterance) => {
  const text = Object.entries(utterance.readings).reduce(
    (result, [word, reading]) => result.replaceAll(word, toKatakana(reading)),
    utterance.text,
  );
  const voicePath = getJapaneseVoicePath(utterance.source);
  const args = ['-m', voicePath, '-r', utterance.speed, '-g', HTS_GAIN_DB, '-ow', 'source.wav'];
  return runOpenJtalk(directory, text, args);
};

export const SPEECH_ENGINES: Record<Exclude<Voice['source'], 'gcin'>, SpeechEngine> = {
  slt: speakWithFestival,
  rms: speakWithFlite,
  pico: speakWithPico,
  mei: speakWithOpenJtalk,
  m001: speakWithOpenJtalk,
};
