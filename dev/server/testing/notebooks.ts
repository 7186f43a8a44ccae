import { getClipEndpoint } from '@cuebird/domain/clips/endpoints';
import { getStudyLanguage, type StudyLanguage } from '@cuebird/domain/languages';
import {
  MAX_NOTEBOOK_BATCH_SIZE,
  recordNotebookEventsEndpoint,
} from '@cuebird/domain/notebook/endpoints';
import type { EntryState } from '@cuebird/domain/notebook/notebookEntry';
import { chunk, maxBy } from 'es-toolkit';

import type { TestApiClient } from './apiClient';

type Addition = Pick<EntryState, 'text'> & Partial<Pick<EntryState, 'source' | 'wordId'>>;

export async function addToNotebook(
  learner: TestApiClient,
  additions: (string | Addition)[],
  studyLanguage: StudyLanguage = 'en',
): Promise<void> {
  const nowMs = Date.now();
  for (const batch of chunk(additions, MAX_NOTEBOOK_BATCH_SIZE)) {
    const events = batch.map((addition) => ({
      kind: 'add' as const,
      source: null,
      wordId: null,
      isMastered: false,
      addedAtMs: nowMs,
      occurredAtMs: nowMs,
      ...(typeof addition === 'string' ? { text: addition } : addition),
    }));
    await learner.call(recordNotebookEventsEndpoint, { body: { studyLanguage, events } });
  }
}

/** Adds the longest word of each line of a clip, as if the learner had tapped it. */
export async function addClipWordsToNotebook(
  learner: TestApiClient,
  clipId: string,
): Promise<void> {
  const clip = await learner.call(getClipEndpoint, { params: { id: clipId } });
  const additions = clip.lines.flatMap((line) => {
    const lineWord = maxBy(line.words, (word) => word.text.length);
    if (!lineWord) return [];
    const source = { ...line, kind: 'clip' as const, id: clipId, lineIndex: line.index, lineWord };
    return { text: lineWord.baseForm, source };
  });
  await addToNotebook(learner, additions, getStudyLanguage(clip.lang));
}
