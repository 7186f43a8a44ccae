import { WORD_STATES, type ListedWord, type WordState } from '@cuebird/domain/dictionary/word';
import type { WordBook } from '@cuebird/domain/word-books/wordBook';
import { countRemainingWords } from '@cuebird/domain/word-plan/deck';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { NoMatchState } from '@/components/dictionary/NoMatchState';
import { WordDetail } from '@/components/dictionary/WordDetail';
import { useHasWordPane, WordListLayout } from '@/components/dictionary/WordListLayout';
import { WordRow } from '@/components/dictionary/WordRow';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useBookWordPages } from '@/data/wordBooks';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useFormat } from '@/i18n/useFormat';

import { BookActions } from './BookActions';
import { BookSummary } from './BookSummary';
import { usePlanBookId } from './usePlanBookId';

/** A book's progress and its words, by state and by search. */
export function BookContents({ book }: { book: WordBook }): ReactElement {
  const { t } = useTranslation('wordBooks');
  const { formatNumber, selectTranslation } = useFormat();
  const isPlanBook = usePlanBookId() === book.id;
  const [state, setState] = useState<WordState>();
  const [typedText, setTypedText] = useState('');
  const [chosenWord, setChosenWord] = useState<ListedWord | null>(null);
  const search = useDebouncedValue(typedText.trim());
  const query = useBookWordPages(book.id, state, search);
  const defaultWord = useHasWordPane() ? query.data?.at(0) : undefined;
  const selectedWord = chosenWord ?? defaultWord;

  const stateCounts: Record<WordState, number> = {
    new: countRemainingWords(book),
    learning: book.learningCount,
    mastered: book.masteredCount,
  };
  const stateOptions = WORD_STATES.map((value) => ({
    value,
    label: `${t(`states.${value}`)} ${formatNumber(stateCounts[value])}`,
  }));
  const description = selectTranslation(book.description);

  function selectWord(word: ListedWord): void {
    Keyboard.dismiss();
    setChosenWord(word);
  }

  // During a search, the summary and the actions make room for results above the keyboard.
  const header = (
    <Column gap="md">
      {!typedText && (
        <Card>
          <BookSummary book={book} isPlanBook={isPlanBook} isLarge />
          {description ? <Text color="muted">{description}</Text> : null}
          {book.isUnofficial && (
            <Text variant="caption" color="muted">
              {t('unofficial')}
            </Text>
          )}
        </Card>
      )}
      <SearchField label={t('search.bookLabel')} value={typedText} onChangeText={setTypedText} />
      <ChipGroup
        options={[{ value: undefined, label: t('states.all') }, ...stateOptions]}
        value={state}
        onChange={setState}
      />
    </Column>
  );
  const emptyState =
    state && !search ? (
      <EmptyState
        title={t(`emptyStates.${state}`)}
        message={t('emptyStates.message')}
        action={{
          label: t('emptyStates.action'),
          variant: 'soft',
          onPress: () => setState(undefined),
        }}
      />
    ) : (
      <NoMatchState search={search} onClear={() => setTypedText('')} />
    );

  return (
    <WordListLayout
      detail={selectedWord && <WordDetail key={selectedWord.id} summary={selectedWord} />}
      onCloseDetail={() => setChosenWord(null)}
    >
      <Screen
        title={t('bookTitle')}
        isScrollable={false}
        footer={!typedText && <BookActions bookId={book.id} isPlanBook={isPlanBook} />}
      >
        <PagedList
          query={query}
          header={header}
          emptyState={emptyState}
          getKey={(word) => word.id}
          renderItem={(word) => (
            <WordRow
              word={word}
              isSelected={word.id === selectedWord?.id}
              onPress={() => selectWord(word)}
            />
          )}
        />
      </Screen>
    </WordListLayout>
  );
}
