import { countActiveMinutes, measureDay, type StudyDay } from '@cuebird/domain/study-plan/studyDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWordPlanQuery } from '@/data/wordPlan';

import { useNextTask } from './useNextTask';

const RING_SIZE = 88;

/** The ring of today's minutes, with what is left and what comes next. */
export function TodayProgress({ day, onPress }: { day: StudyDay; onPress?(): void }): ReactElement {
  const { t } = useTranslation('studyPlan');
  const wordDay = useWordPlanQuery().data;
  const module = useNextTask(day)?.module ?? 'words';
  const doneMin = countActiveMinutes(day.durations);
  const targetMin = day.plan?.dailyMinutes;

  function describeDay(): { title: string; subtitle: string } {
    if (!day.plan) return { title: t('today.noPlan'), subtitle: t('today.noPlanHint') };
    if (measureDay(day.plan, day.durations).done)
      return { title: t('today.done'), subtitle: t('today.doneHint') };
    const newCount =
      module === 'words' && wordDay?.status !== 'paused' && wordDay?.queue.newLeftCount;
    return {
      title: t('today.toGo', { count: day.plan.dailyMinutes - doneMin }),
      subtitle: newCount
        ? t('today.nextWords', { count: newCount })
        : t('today.next', { name: t(`modules.${module}.name`) }),
    };
  }

  const { title, subtitle } = describeDay();
  const ringLabel = targetMin
    ? t('minutesOf', { doneMin, targetMin })
    : t('minutes', { minutes: doneMin });
  const content = (
    <Row gap="lg">
      <ProgressRing
        label={ringLabel}
        progress={targetMin ? doneMin / targetMin : 0}
        size={RING_SIZE}
      >
        <Text
          variant="headline"
          weight="extrabold"
          isTabular
          allowFontScaling={false}
          style={styles.minutes}
        >
          {doneMin}
        </Text>
        <Text variant="micro" weight="regular" color="muted" allowFontScaling={false}>
          {targetMin ? t('today.ofTarget', { targetMin }) : t('today.unit')}
        </Text>
      </ProgressRing>
      <Column fill>
        <Text variant="label" color="accent">
          {t('today.title')}
        </Text>
        <Text variant="section">{title}</Text>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </Column>
      {onPress && <Icon name="chevron-forward" color="muted" />}
    </Row>
  );
  return onPress ? (
    <Touchable label={`${t('today.title')}: ${title}`} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({ minutes: { lineHeight: 26 } });
