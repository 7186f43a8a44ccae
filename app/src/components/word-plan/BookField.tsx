import { getBookName, type WordBook } from '@cuebird/domain/word-books/wordBook';
import type { Pace } from '@cuebird/domain/word-plan/pace';
import type { PlanGoal } from '@cuebird/domain/word-plan/schedule';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { BookCover } from '@/components/word-books/BookCover';
import { useFormat } from '@/i18n/useFormat';
import { SPACING } from '@/theme/tokens';

import { BookFitList } from './BookFitList';
import { useRemainingWordsText } from './useRemainingWordsText';

interface Props {
  book: WordBook;
  books: WordBook[];
  pace: Pace;
  onSelect(book: WordBook, goal: PlanGoal | null): void;
}

export function BookField({ book, books, pace, onSelect }: Props): ReactElement {
  const { t } = useTranslation('wordPlan');
  const { language } = useFormat();
  const describeRemainingWords = useRemainingWordsText();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <BookCover book={book} width={44} />
        <Column fill>
          <Text variant="row" numberOfLines={2}>
            {getBookName(book, language)}
          </Text>
          <Text variant="caption" color="muted">
            {describeRemainingWords(book)}
          </Text>
        </Column>
        <Button
          label={t('books.change')}
          variant="soft"
          size="small"
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerVisible(true);
          }}
        />
      </Row>
      <Sheet
        isVisible={isPickerVisible}
        title={t('books.title')}
        onClose={() => setIsPickerVisible(false)}
      >
        <BookFitList
          books={books}
          selectedBookId={book.id}
          initialPace={pace}
          onSelect={(selectedBook, goal) => {
            setIsPickerVisible(false);
            onSelect(selectedBook, goal);
          }}
        />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.md } });
