import { getBookName } from '@cuebird/domain/word-books/wordBook';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { useWordBooksQuery } from '@/data/wordBooks';
import { describeError } from '@/i18n/describeError';
import { useFormat } from '@/i18n/useFormat';
import { SPACING } from '@/theme/tokens';

import { BookCover, COVER_ASPECT_RATIO } from './BookCover';

const COVER_WIDTH = 76;

/** The covers of all books, in a row that scrolls out to the edges of its padded parent. */
export function BookShelfRow(): ReactElement {
  const { t } = useTranslation(['wordBooks', 'common']);
  const { language } = useFormat();
  const navigation = useNavigation();
  const { data, error, refetch } = useWordBooksQuery();
  return (
    <Column gap="xs">
      <SectionHeader
        title={t('shelfTitle')}
        onSeeAll={() => navigation.navigate('WordBookShelf')}
      />
      {!data && !error && <Skeleton height={COVER_WIDTH / COVER_ASPECT_RATIO} />}
      {!data && error && (
        <Notice
          tint="weak"
          message={describeError(error)}
          action={{ label: t('common:retry'), onPress: refetch }}
        />
      )}
      {data && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.covers}
        >
          {data.items.map((book) => (
            <Touchable
              key={book.id}
              label={getBookName(book, language)}
              onPress={() => navigation.navigate('WordBook', { bookId: book.id })}
            >
              <BookCover book={book} width={COVER_WIDTH} />
            </Touchable>
          ))}
        </ScrollView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  covers: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
