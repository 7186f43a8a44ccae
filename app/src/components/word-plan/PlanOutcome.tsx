import type { LocalDate } from '@cuebird/domain/localDate';
import { RECOMMENDED_MAX_MINUTES } from '@cuebird/domain/word-plan/forecast';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

import { usePlanDateFormat } from './usePlanDateFormat';

interface Props {
  /** Null when the book has no new word left. */
  finishDate: LocalDate | null;
  minutesPerDay: number;
}

/** The finish date and the daily minutes of the plan that is being set up. */
export function PlanOutcome({ finishDate, minutesPerDay }: Props): ReactElement {
  const { t } = useTranslation('wordPlan');
  const formatPlanDate = usePlanDateFormat();
  const isDemanding = minutesPerDay > RECOMMENDED_MAX_MINUTES;
  return (
    <Column gap="xs" aria-live="polite">
      <Row gap="md" justify="space-between" align="flex-start">
        <Column>
          <Text variant="caption" color="muted">
            {t('setup.finishOn')}
          </Text>
          <Text variant="section">
            {finishDate ? formatPlanDate(finishDate) : t('setup.finished')}
          </Text>
        </Column>
        <Column fill align="flex-end">
          <Text variant="caption" color="muted">
            {t('setup.eachDayTakes')}
          </Text>
          <Text variant="section" align="right" color={isDemanding ? 'fair' : 'text'}>
            {t('aboutMinutes', { minutes: minutesPerDay })}
          </Text>
        </Column>
      </Row>
      {isDemanding && (
        <Text variant="caption" color="fair">
          {t('setup.demanding', { minutes: RECOMMENDED_MAX_MINUTES })}
        </Text>
      )}
    </Column>
  );
}
