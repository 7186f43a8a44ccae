import { decideUploadEndpoint, type UploadDecision } from '@cuebird/domain/moderation/endpoints';
import { isProcessed } from '@cuebird/domain/uploads/upload';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useEndpointMutation } from '@/data/endpointHooks';
import { MODERATED_ENDPOINTS } from '@/data/moderation';
import { useUploadQuery } from '@/data/uploads';
import { useLayout } from '@/hooks/useLayout';
import { showToast } from '@/services/toasts';

import { ReasonSheet } from './ReasonSheet';
import { ReviewSkeleton } from './ReviewSkeleton';
import { UploadEvidence } from './UploadEvidence';

interface Props {
  uploadId: string;
  onDecided?(): void;
}

export function UploadReview({ uploadId, onDecided }: Props): ReactElement {
  const { t } = useTranslation('moderation');
  const { isSplit } = useLayout();
  const uploadQuery = useUploadQuery(uploadId);
  const upload = uploadQuery.data;
  const [isRejecting, setIsRejecting] = useState(false);
  const decisionMutation = useEndpointMutation(decideUploadEndpoint, {
    invalidates: MODERATED_ENDPOINTS,
    onSuccess({ title }, { body }) {
      setIsRejecting(false);
      showToast({ message: t('decided', { decision: t(`decisions.${body.decision}`), title }) });
      onDecided?.();
    },
  });

  function decideUpload(decision: UploadDecision): void {
    decisionMutation.mutate({
      params: { id: uploadId },
      body: { ...decision, revision: upload?.revision },
    });
  }

  return (
    <Screen
      title={t('reviewUpload')}
      isScrollable={false}
      contentWidth={isSplit ? 'wide' : 'regular'}
      footer={
        upload &&
        isProcessed(upload.state) && (
          <Row gap="sm">
            {upload.state !== 'rejected' && (
              <Button
                fill
                variant="soft"
                icon="close"
                label={t('reject.action')}
                onPress={() => setIsRejecting(true)}
              />
            )}
            {upload.state !== 'approved' && (
              <Button
                fill
                icon="checkmark"
                label={t('approve')}
                isLoading={decisionMutation.isPending && !isRejecting}
                onPress={() => decideUpload({ decision: 'approve' })}
              />
            )}
          </Row>
        )
      }
    >
      <QueryView query={uploadQuery} skeleton={<ReviewSkeleton />}>
        {(loadedUpload) => <UploadEvidence key={loadedUpload.fileUrl} upload={loadedUpload} />}
      </QueryView>
      <ReasonSheet
        isVisible={isRejecting}
        title={t('reject.title')}
        message={t('reject.message')}
        confirmLabel={t('reject.confirm')}
        isLoading={decisionMutation.isPending}
        onConfirm={(reason) => decideUpload({ decision: 'reject', reason })}
        onClose={() => setIsRejecting(false)}
      />
    </Screen>
  );
}
