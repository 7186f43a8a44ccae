import { MAX_DAILY_COUNT, MIN_DAILY_COUNT, type Pace } from '@cuebird/domain/word-plan/pace';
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

import { DailyCountStepper } from './DailyCountStepper';

const PRESET_COUNTS = [10, 20, 30, 50, 100];

interface Props {
  goal: PlanGoal;
  pace: Pace;
  onChange(goal: PlanGoal): void;
}

export function DailyCountCard({ goal, pace, onChange }: Props): ReactElement {
  const { t } = useTranslation('wordPlan');
  const isSetByLearner = 'dailyCount' in goal;

  function selectDailyCount(dailyCount: number): void {
    Keyboard.dismiss();
    onChange({ dailyCount });
  }

  return (
    <Card gap="xs" style={styles.card}>
      <CardHeader
        title={t('setup.dailyCount')}
        note={t(isSetByLearner ? 'setup.setByYou' : 'setup.followsDays')}
      />
      <DailyCountStepper
        unit={t('setup.wordsUnit')}
        value={pace.dailyCount}
        onChange={(dailyCount) => onChange({ dailyCount })}
      />
      {isSetByLearner && pace.adjustment && (
        <Notice
          message={t('setup.countClamped', {
            min: MIN_DAILY_COUNT,
            max: MAX_DAILY_COUNT,
            dailyCount: pace.dailyCount,
          })}
        />
      )}
      <Column>
        <Slider
          label={t('setup.dailyCount')}
          value={pace.dailyCount}
          min={MIN_DAILY_COUNT}
          max={MAX_DAILY_COUNT}
          onChange={selectDailyCount}
        />
        <ChipGroup
          isOnCard
          options={PRESET_COUNTS.map((value) => ({ value, label: String(value) }))}
          value={pace.dailyCount}
          onChange={selectDailyCount}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, paddingBottom: SPACING.sm } });
