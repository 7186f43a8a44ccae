import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Skeleton } from '@/components/ui/Skeleton';
import { CONTENT_WIDTHS, RADIUS, SPACING } from '@/theme/tokens';

const LINE_WIDTHS = ['90%', '65%', '100%', '80%', '55%', '85%'] as const;

export function PlayerSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('loading')}
      fill
      gap="xl"
      align="center"
      style={styles.container}
    >
      <Skeleton width="70%" height={44} color="mediaControl" />
      <Column fill gap="xl" style={styles.lines}>
        {LINE_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={26} color="mediaControl" />
        ))}
      </Column>
      <Skeleton width={80} height={80} borderRadius={RADIUS.pill} color="mediaControl" />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_WIDTHS.regular,
    padding: SPACING.xl,
  },
  lines: { alignSelf: 'stretch', paddingTop: SPACING.xl },
});
