import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

export function LockOverlay(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('discovery');
  return (
    <Column align="center" justify="center" style={styles.overlay}>
      <Column align="center" justify="center" style={styles.disc}>
        <Icon name="lock-closed" color="onGold" size={24} />
      </Column>
      <Text variant="section" color="onMedia">
        {t('clip.lockedTitle')}
      </Text>
      <Text color="onMedia" align="center">
        {t('clip.lockedMessage')}
      </Text>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    padding: SPACING.lg,
    backgroundColor: colors.mediaScrim,
  },
  disc: {
    width: 52,
    height: 52,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.gold,
  },
}));
