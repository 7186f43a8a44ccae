import type { PlanDay } from '@cuebird/domain/word-plan/planDay';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { StatTile } from '@/components/ui/StatTile';
import { Touchable } from '@/components/ui/Touchable';

import { PlanHeading } from './PlanHeading';
import { usePlanAction } from './usePlanAction';
import { WeekStrip } from './WeekStrip';

export function ActivePlanCard({ planDay }: { planDay: PlanDay }): ReactElement {
  const { t } = useTranslation('wordPlan');
  const navigation = useNavigation();
  const action = usePlanAction(planDay);
  const { queue, status } = planDay;

  return (
    <Card>
      <Touchable label={t('plan.open')} onPress={() => navigation.navigate('WordPlan')}>
        <PlanHeading planDay={planDay} hasChevron />
      </Touchable>
      <WeekStrip planDay={planDay} />
      {(status === 'notStarted' || status === 'inProgress') && (
        <Row gap="md" align="stretch">
          <StatTile
            value={queue.newLeftCount}
            label={t('today.newLeft', { count: queue.newLeftCount })}
          />
          <StatTile value={queue.leftCount - queue.newLeftCount} label={t('today.toReview')} />
        </Row>
      )}
      {status === 'paused' && (
        <Notice tint="neutral" icon="pause-circle" message={t('today.paused')} />
      )}
      {status === 'dayDone' && (
        <Notice
          tint="good"
          icon="checkmark-circle"
          title={t('today.dayDone')}
          message={t('today.counts', {
            newCount: queue.learnedCount,
            reviewCount: queue.reviewedCount,
          })}
        />
      )}
      {status === 'bookDone' && <Notice tint="good" icon="trophy" message={t('today.bookDone')} />}
      <Button {...action} />
    </Card>
  );
}
