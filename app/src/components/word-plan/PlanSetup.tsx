import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useWordBooksQuery } from '@/data/wordBooks';
import { useWordPlanQuery } from '@/data/wordPlan';

import { PlanForm } from './PlanForm';

interface Props {
  initialBookId?: string;
  onSaved?(): void;
}

/** Loads the books and the current plan for PlanForm. It is a screen, or a tablet's detail pane. */
export function PlanSetup(props: Props): ReactElement {
  const { t } = useTranslation('wordPlan');
  const booksQuery = useWordBooksQuery();
  const planQuery = useWordPlanQuery();
  const books = booksQuery.data?.items;

  if (books?.length && planQuery.data !== undefined) {
    return <PlanForm {...props} books={books} planDay={planQuery.data} />;
  }
  return (
    <Screen title={t('title')}>
      <QueryView<unknown>
        query={books ? planQuery : booksQuery}
        skeleton={<SkeletonList heights={[84, 196, 196, 60, 160]} />}
      >
        {() => <EmptyState pose="puzzled" title={t('books.none')} />}
      </QueryView>
    </Screen>
  );
}
