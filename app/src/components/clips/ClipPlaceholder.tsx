import { use, type ReactElement } from 'react';

import { Column } from '@/components/ui/Column';
import { ColumnPair } from '@/components/ui/ColumnPair';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { DetailPaneContext } from '@/components/ui/SplitView';
import { useLayout } from '@/hooks/useLayout';

interface Props extends Pick<ScreenHeaderProps, 'title' | 'headerKind'> {
  query: { error: unknown; refetch(): unknown };
}

/** A screen with a video and its lines while query loads, or after it has failed. */
export function ClipPlaceholder({ query, ...headerProps }: Props): ReactElement {
  const isInDetailPane = use(DetailPaneContext);
  const hasTwoColumns = useLayout().isSplit && !isInDetailPane;
  return (
    <Screen contentWidth={hasTwoColumns ? 'wide' : 'regular'} {...headerProps}>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <ColumnPair isSideBySide={hasTwoColumns}>
          <Column gap="md">
            <Skeleton aspectRatio={16 / 9} />
            <Skeleton width="65%" height={32} />
            <Skeleton width="45%" height={26} />
          </Column>
          <SkeletonList />
        </ColumnPair>
      )}
    </Screen>
  );
}
