import type { WordSummary } from '@cuebird/domain/dictionary/word';
import { findWordEntry } from '@cuebird/domain/notebook/entryWords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useNotebookActions, useNotebookQuery } from '@/data/notebook';

export function NotebookToggle({ word }: { word: WordSummary }): ReactElement {
  const { t } = useTranslation('notebook');
  const { addEntries, removeEntry } = useNotebookActions();
  const entry = findWordEntry(useNotebookQuery().data?.entries ?? [], word);
  return (
    <Button
      label={t(entry ? 'saved' : 'add')}
      icon={entry ? 'bookmark' : 'bookmark-outline'}
      variant={entry ? 'soft' : 'primary'}
      size="small"
      onPress={() =>
        entry
          ? removeEntry(entry)
          : addEntries([{ text: word.headword, wordId: word.id, source: null }])
      }
    />
  );
}
