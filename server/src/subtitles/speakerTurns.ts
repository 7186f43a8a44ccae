import type { StudyLanguage } from '@cuebird/domain/languages';
import { joinTexts } from '@cuebird/domain/subtitles/lineEditing';
import { collapseWhitespace, MAX_SPEAKER_LENGTH } from '@cuebird/domain/subtitles/subtitleLine';

import { joinRows, type CueRow } from './parsedCue';

/** What one speaker says within one cue. */
export interface SpeakerTurn {
  speaker: string;
  text: string;
}

/** A description may continue on the next row. */
const SOUND_DESCRIPTION_PATTERN =
  /\[[^[\]]*\]|[(（][^()（）]*[)）]|\{[^{}]*\}|【[^【】]*】|［[^［］]*］|^\*[^*\n]+\*$/gm;
const MUSIC_SYMBOL_PATTERN = /[♩♪♫♬🎵🎶][～~]?|(?<!\S)#(?!\S)/gu;
const TURN_MARKER_PATTERN = /^(?:[-‐–—－](?![-—\d])|>>|＞＞)\s*/;

const UPPER_CASE_LABEL_PATTERN = /^(\p{Lu}[\p{Lu}\d .'’#-]{0,28}?) ?[:：](?!\d|\/)\s*/u;
/** Requires a capital after the colon, which tells "Baker: We open" from "Note: the train". */
const NAME_LABEL_PATTERN =
  /^(Speaker \d+|\p{Lu}[\p{L}.'’-]{1,15}(?: \p{Lu}[\p{L}.'’-]{1,15}){0,2}) ?[:：](?:\s*(?=["“'‘]?[\p{Lu}\p{Lo}])|$)/u;
const CJK_LABEL_PATTERN =
  /^([\p{Script=Han}\p{Script=Hiragana}]{1,4}|[\p{Script=Katakana}ー]{2,8}) ?[:：]\s*/u;
/** Words that introduce a sentence and name nobody. */
const HEADING_PATTERN =
  /^(?:note|warning|remember|example|question|answer|tip|attention|first|second|third|finally|look|listen|注意|例如|比如|记住|问题|答案)$|[说說是道]$/i;

/** Japanese closed captions name the speaker in parentheses, which also hold sounds. */
const JAPANESE_SPEAKER_PATTERN = /^[(（]([^()（）\s]{1,8})[)）]/;
const JAPANESE_SOUND_PATTERN =
  /[音声息笑泣]|拍手|せき|咳|ノック|チャイム|ベル|くしゃみ|あくび|舌打ち/;

/**
 * Returns the patterns of the speaker labels in a file. Chinese and Japanese have no capitals to
 * mark a name, so their labels count only when more than one row has one.
 */
export function selectLabelPatterns(allRows: CueRow[]): RegExp[] {
  const cjkLabelCount = allRows.filter(({ text }) =>
    CJK_LABEL_PATTERN.test(text.replace(TURN_MARKER_PATTERN, '')),
  ).length;
  const latinPatterns = [UPPER_CASE_LABEL_PATTERN, NAME_LABEL_PATTERN];
  return cjkLabelCount > 1 ? [...latinPatterns, CJK_LABEL_PATTERN] : latinPatterns;
}

/** Returns the text of each row without its sound descriptions and music symbols. */
function removeSoundDescriptions(rows: CueRow[]): string[] {
  return joinRows(rows)
    .replace(SOUND_DESCRIPTION_PATTERN, (description) => description.replace(/[^\n]+/g, ''))
    .replace(MUSIC_SYMBOL_PATTERN, '')
    .split('\n')
    .map((text) => collapseWhitespace(text).replace(/ (?=[,.](?: |$))/g, ''));
}

function readJapaneseSpeaker(rowText: string): string {
  const name = JAPANESE_SPEAKER_PATTERN.exec(rowText)?.[1] ?? '';
  return JAPANESE_SOUND_PATTERN.test(name) ? '' : name;
}

/** Turns "DR. O'NEIL" into "Dr. O'Neil", so that one speaker has one spelling. */
function formatSpeaker(name: string): string {
  const isUpperCase = name === name.toUpperCase();
  const formatted = isUpperCase
    ? name.replace(/(?<=\p{L})\p{L}/gu, (letter) => letter.toLowerCase())
    : name;
  return formatted.slice(0, MAX_SPEAKER_LENGTH).trim();
}

function readLabel(text: string, labelPatterns: RegExp[]): SpeakerTurn {
  for (const pattern of labelPatterns) {
    const match = pattern.exec(text);
    if (match && !HEADING_PATTERN.test(match[1])) {
      return { speaker: match[1], text: text.slice(match[0].length) };
    }
  }
  return { speaker: '', text };
}

/** Returns what is spoken in a cue. A dash, a label or another voice starts a new turn. */
export function readSpeakerTurns(
  rows: CueRow[],
  language: StudyLanguage,
  labelPatterns: RegExp[],
): SpeakerTurn[] {
  const turns: { speaker: string; texts: string[] }[] = [];
  removeSoundDescriptions(rows).forEach((spokenText, index) => {
    const row = rows[index];
    const labelled = readLabel(spokenText.replace(TURN_MARKER_PATTERN, ''), labelPatterns);
    const label = labelled.speaker || (language === 'ja' ? readJapaneseSpeaker(row.text) : '');
    const currentTurn = turns.at(-1);
    const continuesTurn =
      currentTurn &&
      label === '' &&
      row.speaker === rows[index - 1].speaker &&
      !TURN_MARKER_PATTERN.test(spokenText);
    if (continuesTurn) {
      currentTurn.texts.push(labelled.text);
    } else {
      turns.push({ speaker: formatSpeaker(row.speaker || label), texts: [labelled.text] });
    }
  });
  return turns
    .map(({ speaker, texts }) => ({ speaker, text: joinTexts(texts) }))
    .filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
}
