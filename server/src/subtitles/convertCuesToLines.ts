import type { StudyLanguage } from '@cuebird/domain/languages';
import { joinTexts, sortLines } from '@cuebird/domain/subtitles/lineEditing';
import type { DroppedCue, SubtitleLine } from '@cuebird/domain/subtitles/subtitleLine';
import { groupBy, partition, sumBy, uniqBy } from 'es-toolkit';

import { detectBilingualLayout, separateTranslation } from './bilingualCues';
import { fitLines } from './fitLines';
import { joinRows, type CueRow, type ParsedCue } from './parsedCue';
import { readSpeakerTurns, selectLabelPatterns, type SpeakerTurn } from './speakerTurns';
import { isReadableIn } from './writingScripts';

/** Rolling captions follow each other within this time, and their transition cues are as short. */
const ROLLING_TRANSITION_MS = 50;

/** Joins cues with the same times, as ASS files write a translation or a second layer. */
function mergeSimultaneousCues(cues: ParsedCue[]): ParsedCue[] {
  const groups = groupBy(cues, (cue) => `${cue.startMs}-${cue.endMs}`);
  return Object.values(groups).map((group) => ({
    ...group[0],
    rows: uniqBy(group, (cue) => joinRows(cue.rows)).flatMap((cue) => cue.rows),
  }));
}

/** Returns the rows of cue without the one that rolled up from the previous cue. */
function removeRolledRow(cue: ParsedCue, previousCue: ParsedCue | undefined): CueRow[] {
  const isRolled =
    previousCue !== undefined &&
    cue.startMs - previousCue.endMs <= ROLLING_TRANSITION_MS &&
    cue.rows[0].text === previousCue.rows.at(-1)?.text &&
    (cue.rows.length > 1 || cue.endMs - cue.startMs <= ROLLING_TRANSITION_MS);
  return isRolled ? cue.rows.slice(1) : cue.rows;
}

/** Divides the time of cue among its turns, in proportion to their length. */
function createLines(
  cue: ParsedCue,
  turns: SpeakerTurn[],
  translationTurns: SpeakerTurn[],
): SubtitleLine[] {
  const translationTexts = translationTurns.map((turn) => turn.text);
  const translations =
    translationTexts.length === turns.length ? translationTexts : [joinTexts(translationTexts)];
  const msPerCharacter = (cue.endMs - cue.startMs) / sumBy(turns, (turn) => turn.text.length);
  let characterCount = 0;
  return turns.map((turn, index) => {
    const startMs = cue.startMs + Math.round(characterCount * msPerCharacter);
    characterCount += turn.text.length;
    const endMs = Math.max(startMs + 1, cue.startMs + Math.round(characterCount * msPerCharacter));
    return { startMs, endMs, ...turn, translation: translations.at(index) ?? '' };
  });
}

/** Makes dubbing lines from sorted cues, and lists each cue that gave none. */
export function convertCuesToLines(
  allCues: ParsedCue[],
  language: StudyLanguage,
): { lines: SubtitleLine[]; droppedCues: DroppedCue[] } {
  const [onScreenCues, dialogueCues] = partition(allCues, (cue) => cue.isOnScreenText);
  const cues = mergeSimultaneousCues(dialogueCues);
  const cueRows = cues.map((cue, index) => removeRolledRow(cue, cues[index - 1]));
  const layout = detectBilingualLayout(cueRows, language);
  const labelPatterns = selectLabelPatterns(cueRows.flat());
  const readTurns = (rows: CueRow[]): SpeakerTurn[] =>
    rows.length === 0 ? [] : readSpeakerTurns(rows, language, labelPatterns);

  const lineGroups: SubtitleLine[][] = [];
  const droppedCues: (DroppedCue & { startMs: number })[] = [];
  const dropCue = ({ startMs, rows }: ParsedCue, reason: DroppedCue['reason']): void => {
    droppedCues.push({ startMs, text: joinRows(rows), reason });
  };

  onScreenCues.forEach((cue) => dropCue(cue, 'onScreenText'));
  cues.forEach((cue, index) => {
    const rows = cueRows[index];
    const { spokenRows, translationRows } = layout
      ? separateTranslation(rows, language, layout)
      : { spokenRows: rows, translationRows: [] };
    const turns = readTurns(spokenRows);
    if (turns.some((turn) => isReadableIn(turn.text, language))) {
      lineGroups.push(createLines(cue, turns, readTurns(translationRows)));
    } else if (rows.length === 0) {
      dropCue(cue, 'repeated');
    } else {
      dropCue(cue, readTurns(rows).length === 0 ? 'noSpeech' : 'otherLanguage');
    }
  });
  return { lines: fitLines(lineGroups.flat()), droppedCues: sortLines(droppedCues) };
}
