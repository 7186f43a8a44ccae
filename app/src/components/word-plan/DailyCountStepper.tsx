import { MAX_DAILY_COUNT, MIN_DAILY_COUNT } from '@cuebird/domain/word-plan/pace';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountStepper, type CountStepperProps } from './CountStepper';

export function DailyCountStepper({
  unit,
  value,
  onChange,
}: Pick<CountStepperProps, 'unit' | 'value' | 'onChange'>): ReactElement {
  const { t } = useTranslation('wordPlan');
  return (
    <CountStepper
      label={t('setup.dailyCount')}
      unit={unit}
      value={value}
      lowerValue={value > MIN_DAILY_COUNT ? value - 1 : null}
      higherValue={value < MAX_DAILY_COUNT ? value + 1 : null}
      onChange={onChange}
    />
  );
}
