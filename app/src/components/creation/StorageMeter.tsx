import { getStorageUsageEndpoint } from '@cuebird/domain/uploads/endpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useEndpointQuery } from '@/data/endpointHooks';
import { useFormat } from '@/i18n/useFormat';

const NEARLY_FULL_SHARE = 0.9;

export function StorageMeter(): ReactElement | null {
  const { t } = useTranslation('uploads');
  const { formatBytes } = useFormat();
  const { data: usage } = useEndpointQuery(getStorageUsageEndpoint, undefined);
  if (!usage || usage.usedBytes === 0) return null;

  const usedShare = usage.usedBytes / usage.quotaBytes;
  return (
    <Column gap="xs">
      <Text variant="caption" color="muted" isTabular>
        {t('byteShare', {
          part: formatBytes(usage.usedBytes),
          total: formatBytes(usage.quotaBytes),
        })}
      </Text>
      <ProgressBar
        label={t('storageUsed')}
        progress={usedShare}
        height={4}
        tint={usedShare >= NEARLY_FULL_SHARE ? 'weak' : 'primary'}
      />
    </Column>
  );
}
