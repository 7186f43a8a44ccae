import AsyncStorage from '@react-native-async-storage/async-storage';

import { openTestAccount } from '@/__tests__/support/testAccount';

import { createNotebookActions, listCurrentEntries } from '../notebook';
import { notebookEvent } from '../sync/events/notebookEvents';
import { selectPendingEvents } from '../sync/outbox';
import { useToastStore } from '../toasts';

const HARBOUR = { text: 'harbour', source: null, wordId: null };

let account;
let actions;

beforeEach(async () => {
  await AsyncStorage.clear();
  ({ account } = await openTestAccount(() => Promise.reject(new Error('offline'))));
  actions = createNotebookActions(account, 'en');
});

afterEach(() => account.close());

function listEntries(studyLanguage = 'en') {
  const pendingEvents = selectPendingEvents(account.outbox.store.getState(), notebookEvent);
  return listCurrentEntries(studyLanguage, null, pendingEvents);
}

function pressUndo() {
  useToastStore.getState().toast.action.onPress();
}

it('lists a word that was added offline', () => {
  actions.addEntries([HARBOUR]);

  expect(listEntries()).toMatchObject([{ text: 'harbour', word: null }]);
});

it('queues nothing for a duplicate', () => {
  actions.addEntries([HARBOUR]);

  actions.addEntries([{ ...HARBOUR, text: 'Harbour' }]);

  expect(account.outbox.store.getState().events).toHaveLength(1);
});

it("keeps unsent words out of another language's notebook", () => {
  actions.addEntries([HARBOUR]);

  expect(listEntries('ja')).toEqual([]);
});

it('removes an added word on Undo', () => {
  actions.addEntries([HARBOUR]);

  pressUndo();

  expect(listEntries()).toEqual([]);
});

it('restores a deleted word as mastered on Undo', () => {
  actions.addEntries([HARBOUR]);
  actions.setMastered(listEntries()[0], true);
  actions.removeEntry(listEntries()[0]);

  pressUndo();

  expect(listEntries()).toMatchObject([{ text: 'harbour', isMastered: true }]);
});
