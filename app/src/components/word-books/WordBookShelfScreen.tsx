import { getBookName, WORD_BOOK_GROUPS, type WordBook } from '@cuebird/domain/word-books/wordBook';
import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Grid';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { SplitView } from '@/components/ui/SplitView';
import { useWordBooksQuery } from '@/data/wordBooks';
import { useLayout } from '@/hooks/useLayout';
import { useFormat } from '@/i18n/useFormat';
import { SPACING } from '@/theme/tokens';

import { BookContents } from './BookContents';
import { BookSummary } from './BookSummary';
import { usePlanBookId } from './usePlanBookId';

export function WordBookShelfScreen(): ReactElement {
  const { t } = useTranslation('wordBooks');
  const { language } = useFormat();
  const { isSplit, isTablet } = useLayout();
  const navigation = useNavigation();
  const query = useWordBooksQuery();
  const planBookId = usePlanBookId();
  const [chosenBookId, setChosenBookId] = useState<string>();
  const books = query.data?.items ?? [];
  const selectedBook = books.find(({ id }) => id === (chosenBookId ?? planBookId)) ?? books.at(0);
  const groups = WORD_BOOK_GROUPS.filter((group) => books.some((book) => book.group === group));

  function renderBook(book: WordBook): ReactElement {
    const bookId = book.id;
    return (
      <Card
        key={bookId}
        label={`${getBookName(book, language)}, ${t('wordCount', { count: book.wordCount })}`}
        isSelected={isSplit && book === selectedBook}
        style={styles.book}
        onPress={() =>
          isSplit ? setChosenBookId(bookId) : navigation.navigate('WordBook', { bookId })
        }
      >
        <BookSummary book={book} isPlanBook={bookId === planBookId} />
      </Card>
    );
  }

  return (
    <SplitView
      list={
        <Screen title={t('shelfTitle')} onRefresh={query.refetch}>
          <QueryView query={query} skeleton={<SkeletonList heights={[28, 92, 28, 92, 92, 92]} />}>
            {() =>
              groups.map((group) => (
                <Fragment key={group}>
                  <SectionHeader title={t(`groups.${group}`)} />
                  <Grid columnCount={isTablet && !isSplit ? 2 : 1}>
                    {books.filter((book) => book.group === group).map(renderBook)}
                  </Grid>
                </Fragment>
              ))
            }
          </QueryView>
        </Screen>
      }
      detail={
        selectedBook ? (
          <BookContents key={selectedBook.id} book={selectedBook} />
        ) : (
          <Screen>{!query.error && <SkeletonList heights={[168, 44, 64, 64, 64, 64]} />}</Screen>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  book: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.md },
});
