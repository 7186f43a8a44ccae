import type { ReactElement } from 'react';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';

export function ClipDetailSkeleton(): ReactElement {
  return (
    <>
      <Skeleton aspectRatio={16 / 9} />
      <Skeleton width="65%" height={32} />
      <Skeleton width="45%" height={26} />
      <SkeletonList heights={[60, 60, 60]} />
    </>
  );
}
