import { groupBy, partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { describeErrorCode } from '@/i18n/describeError';
import { useFormat } from '@/i18n/useFormat';
import type { OutboxEvent } from '@/services/sync/outboxEvent';

export function UnsentChangesScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { selectText, formatNumber, formatTimeAgo } = useFormat();
  const { outbox } = useAccount();
  const events = useStore(outbox.store, (state) => state.events);
  const [discardedEvent, setDiscardedEvent] = useState<OutboxEvent>();
  const [waitingEvents, refusedEvents] = partition(events, (event) => event.refusalCode === null);

  return (
    <Screen
      title={t('unsent.title')}
      footer={
        waitingEvents.length > 0 && (
          <Button
            label={t('unsent.sendNow')}
            icon="cloud-upload"
            onPress={() => outbox.retryPendingEvents()}
          />
        )
      }
    >
      {events.length === 0 && (
        <EmptyState
          pose="cheering"
          title={t('unsent.emptyTitle')}
          message={t('unsent.emptyMessage')}
        />
      )}
      {waitingEvents.length > 0 && (
        <>
          <Column>
            <EmptyState
              pose="reading"
              title={t('unsent.waiting')}
              message={t('unsent.waitingMessage')}
            />
          </Column>
          <ListCard>
            {Object.entries(groupBy(waitingEvents, (event) => event.kind)).map(([kind, group]) => (
              <ListRow
                key={kind}
                icon="time"
                title={selectText(outbox.getEventType(group[0]).label)}
                subtitle={formatTimeAgo(group[0].createdAt)}
                value={formatNumber(group.length)}
              />
            ))}
          </ListCard>
        </>
      )}
      {refusedEvents.length > 0 && <SectionHeader title={t('unsent.refused')} />}
      {refusedEvents.map((event) => (
        <Card key={event.id}>
          <Column>
            <Text variant="row">
              {selectText(outbox.getEventType(event).label)} · {formatTimeAgo(event.createdAt)}
            </Text>
            <Text color="weak">{describeErrorCode(event.refusalCode ?? '')}</Text>
          </Column>
          <Row gap="sm">
            <Button
              label={t('common:retry')}
              variant="soft"
              size="small"
              onPress={() => outbox.retryRefusedEvent(event)}
            />
            <Button
              label={t('unsent.discard')}
              variant="quiet"
              size="small"
              onPress={() => setDiscardedEvent(event)}
            />
          </Row>
        </Card>
      ))}
      {discardedEvent && (
        <ConfirmSheet
          isVisible
          title={t('unsent.discardTitle')}
          message={t('unsent.discardMessage')}
          confirmLabel={t('unsent.discard')}
          onConfirm={() => {
            outbox.removeEvents([discardedEvent]);
            setDiscardedEvent(undefined);
          }}
          onClose={() => setDiscardedEvent(undefined)}
        />
      )}
    </Screen>
  );
}
