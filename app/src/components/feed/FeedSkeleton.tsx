import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Skeleton } from '@/components/ui/Skeleton';
import { CONTENT_WIDTHS, SPACING } from '@/theme/tokens';

export function FeedSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('loading')}
      fill
      gap="md"
      justify="flex-end"
      style={styles.caption}
    >
      <Skeleton width="35%" height={16} />
      <Skeleton width="85%" height={32} />
      <Skeleton width="55%" height={20} />
      <Skeleton height={52} />
    </Column>
  );
}

const styles = StyleSheet.create({
  caption: {
    width: '100%',
    maxWidth: CONTENT_WIDTHS.narrow,
    alignSelf: 'center',
    paddingBottom: 2 * SPACING.xl,
  },
});
