import { normalizeWordText, selectMeaning } from '@cuebird/domain/dictionary/wordText';
import type { InterfaceLanguage, StudyLanguage } from '@cuebird/domain/languages';

import { NOTEBOOK_STORES } from '@/storage/notebookStores';

import type { Account } from './account';
import { showToast, useToastStore } from './toasts';

/** Adds the meaning of the notebook entry of text to the current toast, once the device has it. */
export function addMeaningToToast(
  account: Account,
  studyLanguage: StudyLanguage,
  text: string,
  language: InterfaceLanguage,
): void {
  const notebookStore = account.getStore(NOTEBOOK_STORES[studyLanguage]);
  const normalizedText = normalizeWordText(text);

  function showMeaning(): void {
    const { toast } = useToastStore.getState();
    const entries = notebookStore.getState().notebook?.items ?? [];
    const word = entries.find((entry) => normalizeWordText(entry.text) === normalizedText)?.word;
    const meaning = word && selectMeaning(word.meaning, language);
    if (toast && meaning) showToast({ ...toast, title: `${word.headword} · ${meaning}` });
  }

  const unsubscribeFromNotebook = notebookStore.subscribe(showMeaning);
  const unsubscribeFromToast = useToastStore.subscribe(() => {
    unsubscribeFromNotebook();
    unsubscribeFromToast();
  });
  showMeaning();
}
