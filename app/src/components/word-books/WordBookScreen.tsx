import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useWordBooksQuery } from '@/data/wordBooks';
import type { ScreenProps } from '@/navigation/routes';

import { BookContents } from './BookContents';

export function WordBookScreen({ route, navigation }: ScreenProps<'WordBook'>): ReactElement {
  const { t } = useTranslation('wordBooks');
  const query = useWordBooksQuery();
  const book = query.data?.items.find(({ id }) => id === route.params.bookId);
  if (book) return <BookContents key={book.id} book={book} />;
  return (
    <Screen title={t('bookTitle')}>
      <QueryView query={query} skeleton={<SkeletonList heights={[180, 48, 72, 72, 72]} />}>
        {() => (
          <EmptyState
            pose="puzzled"
            title={t('missingBook')}
            action={{ label: t('seeShelf'), onPress: () => navigation.replace('WordBookShelf') }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
