import type { WordBook } from '@cuebird/domain/word-books/wordBook';
import {
  MAX_QUESTION_COUNT,
  MAX_SECONDS_PER_QUESTION,
  MIN_QUESTION_COUNT,
  MIN_SECONDS_PER_QUESTION,
  type TestRange,
} from '@cuebird/domain/word-tests/wordTest';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/ui/Grid';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { usePlanBookId } from '@/components/word-books/usePlanBookId';
import { useRangeSizeQuery } from '@/data/wordTests';
import { useAccount, useAccountStore } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { testBuilderStore } from '@/storage/testBuilderStore';

import { NumberCard } from './NumberCard';
import { QuestionTypesCard } from './QuestionTypesCard';
import { RangeCard } from './RangeCard';
import { StartTestFooter } from './StartTestFooter';

const QUESTION_COUNT_STEP = 5;

export function TestBuilderForm({ books }: { books: WordBook[] }): ReactElement {
  const { t } = useTranslation('wordTests');
  const navigation = useNavigation();
  const { isSplit } = useLayout();
  const changeForm = useAccount().getStore(testBuilderStore).setState;
  const { rangeKind, bookId, ...fields } = useAccountStore(testBuilderStore, (form) => form);
  const planBookId = usePlanBookId();
  const book = books.find(({ id }) => id === (bookId ?? planBookId)) ?? books[0];
  const range: TestRange =
    rangeKind === 'book' ? { kind: 'book', bookId: book.id } : { kind: rangeKind };
  const rangeSize = useRangeSizeQuery(range).data;

  return (
    <Screen
      title={t('title')}
      headerRight={
        !isSplit && (
          <IconButton
            label={t('history.title')}
            icon="time-outline"
            onPress={() => navigation.navigate('TestHistory')}
          />
        )
      }
      footer={
        <StartTestFooter
          settings={{ ...fields, range }}
          rangeSize={rangeSize}
          onChangeQuestionCount={(questionCount) => changeForm({ questionCount })}
        />
      }
    >
      <RangeCard
        rangeKind={rangeKind}
        book={book}
        books={books}
        rangeSize={rangeSize}
        onChange={changeForm}
      />
      <QuestionTypesCard types={fields.types} onChange={(types) => changeForm({ types })} />
      <Grid columnCount={isSplit ? 2 : 1}>
        <NumberCard
          label={t('builder.questionCount')}
          value={fields.questionCount}
          min={MIN_QUESTION_COUNT}
          max={MAX_QUESTION_COUNT}
          step={QUESTION_COUNT_STEP}
          onChange={(questionCount) => changeForm({ questionCount })}
        />
        <NumberCard
          label={t('builder.pace')}
          value={fields.secondsPerQuestion}
          min={MIN_SECONDS_PER_QUESTION}
          max={MAX_SECONDS_PER_QUESTION}
          step={1}
          onChange={(secondsPerQuestion) => changeForm({ secondsPerQuestion })}
        />
      </Grid>
    </Screen>
  );
}
