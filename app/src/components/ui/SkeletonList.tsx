import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from './Column';
import { Skeleton } from './Skeleton';

const ROW_HEIGHTS = [72, 72, 72, 72, 72];

/** A column of skeleton blocks with the heights of the cards that will replace them. */
export function SkeletonList({ heights = ROW_HEIGHTS }: { heights?: number[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('loading')}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </Column>
  );
}
