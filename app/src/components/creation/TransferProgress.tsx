import type { UploadSummary } from '@cuebird/domain/uploads/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTransfer } from '@/data/uploads';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/i18n/useFormat';
import { createTransferQueue } from '@/services/uploads/transferQueue';

/** The progress of an unfinished upload, with its Pause or Resume button. */
export function TransferProgress({ upload }: { upload: UploadSummary }): ReactElement {
  const { t } = useTranslation('uploads');
  const { formatBytes } = useFormat();
  const account = useAccount();
  const transfer = useTransfer(upload.id);

  if (!transfer || transfer.status === 'fileMissing') {
    return <Notice tint="fair" icon="warning" message={t('transfer.fileMissing')} />;
  }
  const isPaused = transfer.status === 'paused';
  const progress = transfer.sentBytes / upload.sizeBytes;

  function togglePause(): void {
    const queue = account.getService(createTransferQueue);
    if (isPaused) queue.resumeTransfer(upload.id);
    else queue.pauseTransfer(upload.id);
  }

  return (
    <Row gap="md">
      <Column fill gap="sm">
        <ProgressBar
          label={t('transfer.progress')}
          progress={progress}
          tint={transfer.status === 'sending' ? 'primary' : 'neutral'}
        />
        <Row wrap justify="space-between">
          <Text variant="caption" weight="semibold" isTabular>
            {t(`transfer.${transfer.status}`, { percent: Math.floor(progress * 100) })}
          </Text>
          <Text variant="caption" color="muted" isTabular>
            {t('byteShare', {
              part: formatBytes(transfer.sentBytes),
              total: formatBytes(upload.sizeBytes),
            })}
          </Text>
        </Row>
      </Column>
      <IconButton
        variant="soft"
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'transfer.resume' : 'transfer.pause')}
        onPress={togglePause}
      />
    </Row>
  );
}
