import { range } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ClipGridSkeleton } from '@/components/clips/ClipGridSkeleton';
import { Column } from '@/components/ui/Column';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLayout } from '@/hooks/useLayout';

const ROW_COUNT = 3;

export function HomeSkeleton(): ReactElement {
  const { isTablet, isSplit } = useLayout();
  const tabletColumnCount = isSplit ? 5 : 3;
  return (
    <Column gap="lg">
      {range(ROW_COUNT).map((index) => (
        <Column key={index} gap="md">
          <Skeleton width={110} height={26} />
          <ClipGridSkeleton columnCount={isTablet ? tabletColumnCount : 2} rowCount={1} />
        </Column>
      ))}
    </Column>
  );
}
