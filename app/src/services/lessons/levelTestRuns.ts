import { startLevelTestEndpoint } from '@cuebird/domain/lessons/endpoints';
import {
  isRunFinished,
  reduceRun,
  startRun,
  type LevelTestRunEvent,
} from '@cuebird/domain/lessons/levelTestRun';

import { levelTestRunStore } from '@/storage/levelTestRun';
import { reportStorageError } from '@/storage/storedValues';

import type { Account } from '../account';
import { createId } from '../ids';
import { levelTestEvent } from '../sync/events/lessonEvents';

function getAudioDirectory(account: Account, testId: string): string {
  return `${account.directory}/level-test/${testId}`;
}

export function getItemAudioPath(account: Account, testId: string, itemIndex: number): string {
  return `${getAudioDirectory(account, testId)}/${itemIndex}.m4a`;
}

function deleteAudio(account: Account, testId: string): void {
  account.services.fileStore
    .deleteRecursively(getAudioDirectory(account, testId))
    .catch(reportStorageError);
}

/** Draws a test and downloads its audio, so that the rest needs no connection. Returns its id. */
export async function startLevelTest(account: Account): Promise<string> {
  const { api, services } = account;
  const test = await api.call(startLevelTestEndpoint, { body: { id: createId() } });
  await Promise.all(
    test.items.map(
      ({ audioUrl }, index) =>
        audioUrl &&
        services.fileStore.downloadFile(
          api.resolveUrl(audioUrl),
          getItemAudioPath(account, test.id, index),
        ),
    ),
  );
  const store = account.getStore(levelTestRunStore);
  const replacedRun = store.getState().run;
  store.setState({ run: startRun(test) });
  if (replacedRun) deleteAudio(account, replacedRun.id);
  return test.id;
}

/** Applies event to the stored run. A run that it finishes moves to the outbox. */
export function dispatchRunEvent(account: Account, event: LevelTestRunEvent): void {
  const store = account.getStore(levelTestRunStore);
  const previousRun = store.getState().run;
  if (!previousRun) return;
  const run = reduceRun(previousRun, event);
  const isFinished = isRunFinished(run);
  if (isFinished) {
    account.outbox.addEvent(levelTestEvent, { id: run.id, answers: run.answers });
    deleteAudio(account, run.id);
  }
  store.setState({ run: isFinished ? null : run });
}
