import { matchesEntrySearch } from '@cuebird/domain/notebook/entryWords';
import type { NotebookEntry } from '@cuebird/domain/notebook/notebookEntry';
import { FlashList } from '@shopify/flash-list';
import { partition } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NoMatchState } from '@/components/dictionary/NoMatchState';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { NotebookContent } from '@/data/notebook';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { SPACING } from '@/theme/tokens';

import { EntryRow } from './EntryRow';

interface Props {
  notebook: NotebookContent;
  selectedEntry: NotebookEntry | undefined;
  onSelect(entry: NotebookEntry): void;
  onRefresh(): unknown;
}

/** A search covers the whole notebook; otherwise learning and mastered words are listed apart. */
export function EntryList({ notebook, selectedEntry, onSelect, onRefresh }: Props): ReactElement {
  const { t } = useTranslation('notebook');
  const refreshControl = usePullToRefresh(onRefresh);
  const [typedText, setTypedText] = useState('');
  const [filter, setFilter] = useState<'learning' | 'mastered'>('learning');
  const search = useDebouncedValue(typedText.trim());
  const [mastered, learning] = partition(notebook.entries, (entry) => entry.isMastered);
  const matches = useMemo(
    () =>
      search &&
      notebook.entries.filter((entry) => matchesEntrySearch(notebook.studyLanguage, entry, search)),
    [notebook, search],
  );

  const emptyFilterStates = {
    learning: (
      <EmptyState pose="cheering" title={t('empty.learning')} message={t('empty.message')} />
    ),
    mastered: <EmptyState title={t('empty.mastered')} message={t('empty.masteredMessage')} />,
  };
  return (
    <>
      <Column gap="md" style={styles.controls}>
        <SearchField label={t('search')} value={typedText} onChangeText={setTypedText} />
        {!search && (
          <SegmentedControl<typeof filter>
            options={[
              { value: 'learning', label: t('filters.learning', { count: learning.length }) },
              { value: 'mastered', label: t('filters.mastered', { count: mastered.length }) },
            ]}
            value={filter}
            onChange={setFilter}
          />
        )}
      </Column>
      <FlashList
        key={search || filter}
        data={matches || { learning, mastered }[filter]}
        keyExtractor={(entry) => entry.text}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <EntryRow
              entry={item}
              notebook={notebook}
              isSelected={item === selectedEntry}
              onPress={() => onSelect(item)}
            />
          </View>
        )}
        ListEmptyComponent={
          search ? (
            <NoMatchState search={search} onClear={() => setTypedText('')} />
          ) : (
            emptyFilterStates[filter]
          )
        }
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  cell: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
