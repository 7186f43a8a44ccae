import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Grid } from '@/components/ui/Grid';
import { Skeleton } from '@/components/ui/Skeleton';

interface Props {
  columnCount: number;
  rowCount: number;
}

export function ClipGridSkeleton({ columnCount, rowCount }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Grid columnCount={columnCount}>
        {range(columnCount * rowCount).map((index) => (
          <Column key={index} gap="sm">
            <Skeleton aspectRatio={16 / 9} />
            <Skeleton width="70%" height={16} />
            <Skeleton width="45%" height={13} />
          </Column>
        ))}
      </Grid>
    </View>
  );
}
