import type { NotebookEntry } from '@cuebird/domain/notebook/notebookEntry';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { WordListLayout } from '@/components/dictionary/WordListLayout';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useNotebookQuery } from '@/data/notebook';
import { useLayout } from '@/hooks/useLayout';

import { EntryDetail } from './EntryDetail';
import { EntryList } from './EntryList';
import { NotebookActionBar } from './NotebookActionBar';

export function NotebookScreen(): ReactElement {
  const { t } = useTranslation('notebook');
  const navigation = useNavigation();
  const { isSplit } = useLayout();
  const query = useNotebookQuery();
  const [selectedText, setSelectedText] = useState<string | null>(null);
  const notebook = query.data;

  if (!notebook?.entries.length) {
    return (
      <Screen title={t('title')} onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<SkeletonList heights={[48, 44, 96, 96, 96]} />}>
          {() => (
            <EmptyState
              pose="reading"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ label: t('empty.action'), onPress: () => navigation.navigate('Browse') }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  function selectEntry(entry: NotebookEntry): void {
    Keyboard.dismiss();
    setSelectedText(entry.text);
  }

  const closeDetail = (): void => setSelectedText(null);
  const chosenEntry = notebook.entries.find((entry) => entry.text === selectedText);
  const entry =
    chosenEntry ?? (isSplit ? notebook.entries.find((each) => !each.isMastered) : undefined);
  return (
    <WordListLayout
      detail={
        entry && (
          <EntryDetail key={entry.text} entry={entry} notebook={notebook} onDeleted={closeDetail} />
        )
      }
      onCloseDetail={closeDetail}
    >
      <Screen
        title={t('title')}
        isScrollable={false}
        footer={<NotebookActionBar notebook={notebook} />}
      >
        <EntryList
          notebook={notebook}
          selectedEntry={entry}
          onSelect={selectEntry}
          onRefresh={query.refetch}
        />
      </Screen>
    </WordListLayout>
  );
}
