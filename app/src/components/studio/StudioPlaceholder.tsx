import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';

/** The Studio while query loads, or after it has failed. */
export function StudioPlaceholder({
  query,
}: {
  query: { error: unknown; refetch(): unknown };
}): ReactElement {
  return (
    <Screen headerKind="close">
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <>
          <Skeleton aspectRatio={16 / 9} />
          <SkeletonList heights={[36, 220]} />
        </>
      )}
    </Screen>
  );
}
