import type { Upload } from '@cuebird/domain/uploads/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';

import { TransferProgress } from './TransferProgress';
import { UploadCover } from './UploadCover';
import { UploadStages } from './UploadStages';
import { UploadStateBadge } from './UploadStateBadge';
import { useUploadTexts } from './useUploadTexts';

/** An upload's cover and facts, and where it stands on its way to being public. */
export function UploadOverview({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation(['uploads', 'common']);
  const { isTablet } = useLayout();
  const { summary, problem } = useUploadTexts(upload);
  return (
    <>
      <Card>
        <Row gap="lg">
          <UploadCover upload={upload} width={isTablet ? 240 : 124} iconSize={40} />
          <Column fill gap="xs">
            <Text role="heading" variant="section">
              {upload.title}
            </Text>
            <Text variant="caption" color="muted">
              {summary}
            </Text>
            <Text variant="caption" color="muted">
              {t(`common:languages.${upload.lang}`)} · {upload.level}
            </Text>
          </Column>
        </Row>
      </Card>
      <Card gap="lg">
        <UploadStages state={upload.state} />
        <Column gap="sm" aria-live="polite">
          <UploadStateBadge state={upload.state} />
          <Text color="muted">{t(`stateMessages.${upload.state}`)}</Text>
        </Column>
        {upload.state === 'uploading' && <TransferProgress upload={upload} />}
        {problem !== null && (
          <Notice
            tint="weak"
            icon={upload.failure ? 'alert-circle' : 'chatbox-ellipses'}
            title={t(upload.failure ? 'detail.cause' : 'detail.reason')}
            message={problem}
          />
        )}
      </Card>
    </>
  );
}
