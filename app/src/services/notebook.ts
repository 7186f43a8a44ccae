import { normalizeWordText } from '@cuebird/domain/dictionary/wordText';
import type { StudyLanguage } from '@cuebird/domain/languages';
import {
  MAX_NOTEBOOK_SIZE,
  type EntryState,
  type Notebook,
  type NotebookEntry,
} from '@cuebird/domain/notebook/notebookEntry';
import {
  applyNotebookEvents,
  getNextEventTimeMs,
  type NotebookChange,
} from '@cuebird/domain/notebook/notebookEvent';
import { differenceBy, pick, sortBy } from 'es-toolkit';

import { i18n } from '@/i18n/i18n';
import { NOTEBOOK_STORES } from '@/storage/notebookStores';

import type { Account } from './account';
import { notebookEvent, type NotebookPayload } from './sync/events/notebookEvents';
import { selectPendingEvents } from './sync/outbox';
import type { OutboxEvent } from './sync/outboxEvent';
import { showToast } from './toasts';

export type NewEntry = Pick<EntryState, 'text' | 'source' | 'wordId'>;

/** Each action is saved on the device at once and shows a toast with Undo. */
export interface NotebookActions {
  /** Leaves out the words that the notebook already has. */
  addEntries(newEntries: NewEntry[]): void;
  removeEntry(entry: EntryState): void;
  setMastered(entry: EntryState, isMastered: boolean): void;
}

/** Lays the unsent events over the stored notebook, and returns its entries, newest first. */
export function listCurrentEntries(
  studyLanguage: StudyLanguage,
  notebook: Notebook | null,
  pendingEvents: OutboxEvent<NotebookPayload>[],
): NotebookEntry[] {
  const storedEntries = notebook?.items ?? [];
  const wordsById = new Map(storedEntries.map((entry) => [entry.wordId, entry.word]));
  const events = pendingEvents
    .filter(({ payload }) => payload.studyLanguage === studyLanguage)
    .map(({ payload }) => payload.event);
  const entries = applyNotebookEvents(storedEntries, events)
    .filter((entry) => !entry.isDeleted)
    .map((entry) => ({ ...entry, word: wordsById.get(entry.wordId) ?? null }));
  return sortBy(entries, [(entry) => -entry.addedAtMs, 'text']);
}

export function createNotebookActions(
  { outbox, getStore }: Account,
  studyLanguage: StudyLanguage,
): NotebookActions {
  const t = i18n.getFixedT(null, 'notebook');

  function listEntries(): NotebookEntry[] {
    const { notebook } = getStore(NOTEBOOK_STORES[studyLanguage]).getState();
    const pendingEvents = selectPendingEvents(outbox.store.getState(), notebookEvent);
    return listCurrentEntries(studyLanguage, notebook, pendingEvents);
  }

  function recordChanges(changes: NotebookChange[], occurredAtMs: number): void {
    for (const change of changes) {
      outbox.addEvent(notebookEvent, { studyLanguage, event: { ...change, occurredAtMs } });
    }
  }

  function recordWithUndo(
    message: string,
    { changes, reversals }: { changes: NotebookChange[]; reversals: NotebookChange[] },
    changedEntry?: EntryState,
  ): void {
    const occurredAtMs = getNextEventTimeMs(changedEntry, Date.now());
    recordChanges(changes, occurredAtMs);
    const undoChanges = (): void =>
      recordChanges(reversals, Math.max(Date.now(), occurredAtMs + 1));
    showToast({ message, action: { label: i18n.t('undo'), onPress: undoChanges } });
  }

  return {
    addEntries(newEntries) {
      const entries = listEntries();
      const addedEntries = differenceBy(newEntries, entries, ({ text }) => normalizeWordText(text));
      const count = addedEntries.length;
      if (count === 0) return showToast({ message: t('duplicate', { text: newEntries[0].text }) });
      if (entries.length + count > MAX_NOTEBOOK_SIZE) return showToast({ message: t('full') });

      const addedAtMs = Date.now();
      const message =
        count > 1 ? t('addedMany', { count }) : t('added', { text: addedEntries[0].text });
      recordWithUndo(message, {
        changes: addedEntries.map((entry) => ({
          ...entry,
          kind: 'add',
          addedAtMs,
          isMastered: false,
        })),
        reversals: addedEntries.map(({ text }) => ({ kind: 'remove', text })),
      });
    },

    removeEntry(entry) {
      const { text } = entry;
      const fields = pick(entry, ['text', 'source', 'wordId', 'addedAtMs', 'isMastered']);
      recordWithUndo(
        t('removed', { text }),
        { changes: [{ kind: 'remove', text }], reversals: [{ ...fields, kind: 'add' }] },
        entry,
      );
    },

    setMastered(entry, isMastered) {
      const { text } = entry;
      recordWithUndo(
        t(isMastered ? 'mastered' : 'unmastered', { text }),
        {
          changes: [{ kind: 'setMastered', text, isMastered }],
          reversals: [{ kind: 'setMastered', text, isMastered: !isMastered }],
        },
        entry,
      );
    },
  };
}
