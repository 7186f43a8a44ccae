import type { DecisionRecord } from '@cuebird/domain/moderation/decision';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Appearance } from '@/components/creation/uploadAppearance';
import { Column } from '@/components/ui/Column';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';

const DECISION_APPEARANCES: Record<DecisionRecord['decision'], Appearance> = {
  approve: { icon: 'checkmark', tint: 'good' },
  reject: { icon: 'close', tint: 'weak' },
  takeDown: { icon: 'eye-off-outline', tint: 'weak' },
  dismiss: { icon: 'flag-outline', tint: 'neutral' },
};

export function DecisionSummary({ record }: { record: DecisionRecord }): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatTimeAgo } = useFormat();
  return (
    <Row gap="md" align="flex-start">
      <IconTile {...DECISION_APPEARANCES[record.decision]} />
      <Column fill>
        <Text variant="label" color="accent">
          {t(`targetKinds.${record.targetKind}`)} · {t(`decisions.${record.decision}`)}
        </Text>
        <Text variant="row">{record.title}</Text>
        {record.reason !== null && <Text variant="caption">{record.reason}</Text>}
        <Text variant="caption" color="muted">
          {record.moderatorName ?? t('formerModerator')} · {formatTimeAgo(record.createdAt)}
        </Text>
      </Column>
    </Row>
  );
}
