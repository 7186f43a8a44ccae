import { listReachableDays, stepDays, type Pace } from '@cuebird/domain/word-plan/pace';
import type { PlanGoal } from '@cuebird/domain/word-plan/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { Slider } from '@/components/ui/Slider';
import { SPACING } from '@/theme/tokens';

import { CountStepper } from './CountStepper';

const PRESET_DAYS = [7, 14, 30, 60, 90, 180, 365];

interface Props {
  goal: PlanGoal;
  pace: Pace;
  remainingWordCount: number;
  isBookStarted: boolean;
  onChange(goal: PlanGoal): void;
}

export function DaysCard({
  goal,
  pace,
  remainingWordCount,
  isBookStarted,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('wordPlan');
  const title = t(isBookStarted ? 'setup.daysLeft' : 'setup.days');
  const reachableDays = listReachableDays(remainingWordCount);
  const presets = PRESET_DAYS.filter(
    (days) => days >= reachableDays[0] && days <= Math.max(...reachableDays),
  );
  const requestedDays = 'days' in goal ? goal.days : null;
  const derivedNote = t('examDate' in goal ? 'setup.followsExam' : 'setup.followsPace');

  function selectDays(days: number): void {
    Keyboard.dismiss();
    onChange({ days });
  }

  return (
    <Card gap="xs" style={styles.card}>
      <CardHeader title={title} note={requestedDays ? t('setup.setByYou') : derivedNote} />
      <CountStepper
        label={title}
        unit={t('setup.daysUnit', { count: pace.days })}
        value={pace.days}
        lowerValue={stepDays(remainingWordCount, pace.days, -1)}
        higherValue={stepDays(remainingWordCount, pace.days, 1)}
        onChange={(days) => onChange({ days })}
      />
      {requestedDays !== null && pace.adjustment && (
        <Notice
          message={t(`setup.daysAdjusted.${pace.adjustment}`, {
            requestedDays,
            dailyCount: pace.dailyCount,
            duration: t('dayCount', { count: pace.days }),
          })}
        />
      )}
      {reachableDays.length > 1 && (
        <Column>
          <Slider
            key={remainingWordCount}
            label={title}
            value={reachableDays.indexOf(pace.days)}
            min={0}
            max={reachableDays.length - 1}
            formatValue={(index) => String(reachableDays[index])}
            onChange={(index) => selectDays(reachableDays[index])}
          />
          <ChipGroup
            isOnCard
            options={presets.map((value) => ({ value, label: String(value) }))}
            value={requestedDays ?? pace.days}
            onChange={selectDays}
          />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, paddingBottom: SPACING.sm } });
