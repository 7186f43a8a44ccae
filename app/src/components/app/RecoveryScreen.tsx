import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { createStylesHook } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

export function RecoveryScreen({ onRecover }: { onRecover(): void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        pose="puzzled"
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{ label: t('recovery.action'), onPress: onRecover }}
      />
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, padding: SPACING.lg, backgroundColor: colors.page },
}));
