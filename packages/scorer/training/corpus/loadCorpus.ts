import { join, resolve } from 'node:path';

import { getStudyLanguage } from '@cuebird/domain/languages';

import type { PreparedText } from '../../src/text/preparedText';
import { prepareText } from '../../src/text/prepareText';
import { prepareRowText, readManifestLines } from './manifest';
import {
  type CorpusRow,
  corpusRowSchema,
  type Recording,
  SET_NAMES,
  type SetName,
} from './recording';
import { cacheSamples } from './sampleCache';
import { assignSpeakerGroups, getSplit, type Split } from './speakerGroups';

function prepareCorpusText(row: CorpusRow, setName: SetName): Promise<PreparedText> {
  // A word on its own can have several readings, and this set says which one was recorded.
  return setName === 'ja-words' && row.reading !== undefined
    ? prepareText(row.text, row.lang, { [row.text]: row.reading })
    : prepareRowText(row);
}

/** Loads one split of every set under dataDirectory, and decodes its audio into the sample cache. */
export async function loadCorpus(dataDirectory: string, split: Split): Promise<Recording[]> {
  const recordings: Recording[] = [];
  for (const setName of SET_NAMES) {
    const lines = await readManifestLines(join(dataDirectory, setName, 'manifest.jsonl'));
    const rows = lines.map((line) => corpusRowSchema.parse(JSON.parse(line)));
    const speakerGroups = assignSpeakerGroups(rows);
    for (const row of rows.filter(({ speaker }) => getSplit(speakerGroups[speaker]) === split)) {
      recordings.push({
        ...row,
        setName,
        language: getStudyLanguage(row.lang),
        filePath: resolve(dataDirectory, setName, row.file),
        preparedText: await prepareCorpusText(row, setName),
        speakerGroup: speakerGroups[row.speaker],
      });
    }
  }
  await cacheSamples(recordings);
  return recordings.filter(({ preparedText }) => preparedText.words.length > 0);
}
