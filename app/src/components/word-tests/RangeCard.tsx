import { getBookName, type WordBook } from '@cuebird/domain/word-books/wordBook';
import type { RangeSize } from '@cuebird/domain/word-tests/wordTest';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Column';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { BookCover } from '@/components/word-books/BookCover';
import { useFormat } from '@/i18n/useFormat';
import type { TestForm } from '@/storage/testBuilderStore';
import { SPACING } from '@/theme/tokens';

const RANGE_KINDS = ['book', 'notebook', 'plan'] as const;

interface Props {
  rangeKind: TestForm['rangeKind'];
  book: WordBook;
  books: WordBook[];
  rangeSize: RangeSize | undefined;
  onChange(fields: Partial<TestForm>): void;
}

export function RangeCard({ rangeKind, book, books, rangeSize, onChange }: Props): ReactElement {
  const { t } = useTranslation('wordTests');
  const { language } = useFormat();
  const [isChoosingBook, setIsChoosingBook] = useState(false);

  function describeBook(describedBook: WordBook): ListRowProps {
    return {
      title: getBookName(describedBook, language),
      subtitle: t('builder.rangeSize', { count: describedBook.wordCount }),
      leading: <BookCover book={describedBook} width={40} />,
    };
  }

  function chooseBook(bookId: string): void {
    onChange({ bookId });
    setIsChoosingBook(false);
  }

  return (
    <Card gap="sm" style={styles.card}>
      <Text variant="row">{t('builder.range')}</Text>
      <Row role="radiogroup" gap="sm" wrap>
        {RANGE_KINDS.map((kind) => (
          <Chip
            key={kind}
            isOnCard
            label={t(`ranges.${kind}`)}
            isSelected={kind === rangeKind}
            onPress={() => onChange({ rangeKind: kind })}
          />
        ))}
      </Row>
      {rangeKind === 'book' ? (
        <ListRow
          {...describeBook(book)}
          trailing={
            <Button
              label={t('builder.changeBook')}
              variant="soft"
              size="small"
              onPress={() => setIsChoosingBook(true)}
            />
          }
        />
      ) : (
        <ListRow
          title={t(`builder.${rangeKind}Range`)}
          subtitle={rangeSize && t('builder.rangeSize', { count: rangeSize.wordCount })}
          icon={rangeKind === 'notebook' ? 'bookmark-outline' : 'calendar-outline'}
          tint={rangeKind === 'notebook' ? 'amber' : 'primary'}
        />
      )}
      <Sheet
        title={t('builder.chooseBook')}
        isVisible={isChoosingBook}
        onClose={() => setIsChoosingBook(false)}
      >
        <Column>
          {books.map((each) => (
            <ListRow key={each.id} {...describeBook(each)} onPress={() => chooseBook(each.id)} />
          ))}
        </Column>
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: SPACING.xs } });
