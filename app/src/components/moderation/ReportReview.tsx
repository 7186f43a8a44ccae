import { decideReportsEndpoint } from '@cuebird/domain/moderation/endpoints';
import type { ReportedItem } from '@cuebird/domain/moderation/report';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TranscriptView } from '@/components/creation/lines/TranscriptView';
import {
  createWholeSegment,
  useSegmentPlayback,
} from '@/components/creation/lines/useSegmentPlayback';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useEndpointMutation } from '@/data/endpointHooks';
import { MODERATED_ENDPOINTS } from '@/data/moderation';
import { useAccount } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { showToast } from '@/services/toasts';

import { ReasonSheet } from './ReasonSheet';
import { ReportedItemSummary } from './ReportedItemSummary';

interface Props {
  item: ReportedItem;
  onDecided?(): void;
}

export function ReportReview({ item, onDecided }: Props): ReactElement {
  const { t } = useTranslation('moderation');
  const { isSplit } = useLayout();
  const { api } = useAccount();
  const { target, title, mediaUrl } = item;
  const segmentPlayback = useSegmentPlayback(
    mediaUrl ? [createWholeSegment(api.resolveUrl(mediaUrl))] : [],
  );
  const [isTakingDown, setIsTakingDown] = useState(false);
  const decisionMutation = useEndpointMutation(decideReportsEndpoint, {
    invalidates: MODERATED_ENDPOINTS,
    onSuccess(_response, { body }) {
      setIsTakingDown(false);
      showToast({ message: t('decided', { decision: t(`decisions.${body.decision}`), title }) });
      onDecided?.();
    },
  });
  const takeDownLabel = t(target.kind === 'profile' ? 'takeDown.resetName' : 'takeDown.action');

  return (
    <Screen
      title={t('reviewReport')}
      isScrollable={false}
      contentWidth={isSplit && mediaUrl ? 'wide' : 'regular'}
      footer={
        <Row gap="sm">
          <Button
            fill
            variant="soft"
            label={t('keep')}
            isLoading={decisionMutation.isPending && !isTakingDown}
            onPress={() => decisionMutation.mutate({ body: { target, decision: 'dismiss' } })}
          />
          <Button
            fill
            variant="danger"
            label={takeDownLabel}
            onPress={() => setIsTakingDown(true)}
          />
        </Row>
      }
    >
      <TranscriptView
        lines={item.lines}
        segmentPlayback={segmentPlayback}
        isAudio={target.kind === 'episode'}
        header={
          <Column gap="sm">
            <Card>
              <ReportedItemSummary item={item} />
            </Card>
            <Notice message={t(`takeDown.effects.${target.kind}`)} />
          </Column>
        }
      />
      <ReasonSheet
        isVisible={isTakingDown}
        title={t('takeDown.title')}
        message={t(`takeDown.effects.${target.kind}`)}
        confirmLabel={takeDownLabel}
        isLoading={decisionMutation.isPending}
        onConfirm={(reason) =>
          decisionMutation.mutate({ body: { target, decision: 'takeDown', reason } })
        }
        onClose={() => setIsTakingDown(false)}
      />
    </Screen>
  );
}
