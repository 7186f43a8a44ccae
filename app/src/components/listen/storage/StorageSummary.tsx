import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/i18n/useFormat';
import { showErrorToast } from '@/services/toasts';
import { getClipCacheDirectory } from '@/services/works/clipCache';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { useStorageUsage } from './useStorageUsage';

export function StorageSummary({ episodeByteCount }: { episodeByteCount: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['listen', 'common']);
  const { formatBytes } = useFormat();
  const account = useAccount();
  const query = useStorageUsage(episodeByteCount);
  const [isConfirming, setIsConfirming] = useState(false);
  const clipDeletion = useMutation({
    mutationFn: () => account.services.fileStore.deleteRecursively(getClipCacheDirectory(account)),
    onError: showErrorToast,
    onSettled() {
      setIsConfirming(false);
      void query.refetch();
    },
  });
  return (
    <QueryView query={query} skeleton={<SkeletonList heights={[236]} />}>
      {({ clipByteCount, freeByteCount }) => (
        <Card gap="sm">
          <Text variant="label" color="accent">
            {t('storage.used')}
          </Text>
          <Row gap="md" align="baseline" justify="space-between">
            <Text variant="title" isTabular>
              {formatBytes(episodeByteCount + clipByteCount)}
            </Text>
            <Text color="muted">{t('storage.free', { size: formatBytes(freeByteCount) })}</Text>
          </Row>
          <Row aria-hidden align="stretch" style={styles.bar}>
            {episodeByteCount > 0 && (
              <View style={[styles.episodeShare, { flexGrow: episodeByteCount }]} />
            )}
            {clipByteCount > 0 && <View style={[styles.clipShare, { flexGrow: clipByteCount }]} />}
            <View style={{ flexGrow: freeByteCount }} />
          </Row>
          <Column>
            <ListRow
              title={t('storage.episodes')}
              subtitle={formatBytes(episodeByteCount)}
              icon="headset"
            />
            <ListRow
              title={t('storage.clips')}
              subtitle={`${formatBytes(clipByteCount)} · ${t('storage.clipsHint')}`}
              icon="film"
              tint="amber"
              trailing={
                clipByteCount > 0 && (
                  <Button
                    label={t('common:clear')}
                    variant="soft"
                    size="small"
                    onPress={() => setIsConfirming(true)}
                  />
                )
              }
            />
          </Column>
          <ConfirmSheet
            isVisible={isConfirming}
            title={t('storage.clearClipsTitle')}
            message={t('storage.clearClipsMessage')}
            confirmLabel={t('common:clear')}
            isLoading={clipDeletion.isPending}
            onConfirm={clipDeletion.mutate}
            onClose={() => setIsConfirming(false)}
          />
        </Card>
      )}
    </QueryView>
  );
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  bar: {
    height: 12,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  episodeShare: { minWidth: SPACING.sm, backgroundColor: colors.primary },
  clipShare: { minWidth: SPACING.sm, backgroundColor: tints.amber.solid },
}));
