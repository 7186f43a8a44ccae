import { getBookName } from '@cuebird/domain/word-books/wordBook';
import type { PlanDay } from '@cuebird/domain/word-plan/planDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Mascot } from '@/components/ui/Mascot';
import { Row } from '@/components/ui/Row';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { BookCover } from '@/components/word-books/BookCover';
import { useLayout } from '@/hooks/useLayout';
import { useFormat } from '@/i18n/useFormat';

export function BookResult({ planDay }: { planDay: PlanDay }): ReactElement {
  const { t } = useTranslation('cards');
  const { formatNumber, language } = useFormat();
  const { isTablet, isSplit } = useLayout();
  const isTall = isTablet && !isSplit;
  const { book, plan, completedDates } = planDay.deck;
  const dayCount = completedDates.filter((date) => date >= plan.startDate).length;

  return (
    <>
      <Card>
        <Row gap="lg" justify="center">
          <Mascot pose="cheering" size={isTall ? 220 : 140} />
          <BookCover book={book} width={isTall ? 150 : 96} />
        </Row>
        <Text role="heading" variant="title" align="center">
          {t('book.title')}
        </Text>
        <Text align="center">{t('book.message', { name: getBookName(book, language) })}</Text>
      </Card>
      <Card>
        <Row gap="sm" align="stretch">
          <StatTile value={formatNumber(book.wordCount)} label={t('book.words')} />
          <StatTile value={formatNumber(book.masteredCount)} label={t('book.mastered')} />
          <StatTile value={formatNumber(dayCount)} label={t('book.days', { count: dayCount })} />
        </Row>
      </Card>
    </>
  );
}
