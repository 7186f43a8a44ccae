import type { Task } from '@cuebird/domain/study-plan/studyDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayMarker } from '@/components/ui/DayMarker';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';

import { MODULE_STYLES } from './moduleStyles';

export function TaskRow({ task, onPress }: { task: Task; onPress?(): void }): ReactElement {
  const { t } = useTranslation('studyPlan');
  const { module, doneMin, targetMin, done } = task;
  const openState = onPress ? 'today' : 'missed';
  const title = t(`modules.${module}.name`);
  const subtitle = t(done ? 'minutesWithGoal' : 'minutesOf', { doneMin, targetMin });
  const row = (
    <ListRow
      {...MODULE_STYLES[module]}
      title={title}
      subtitle={subtitle}
      value={done ? t('dayStates.done') : undefined}
      trailing={<DayMarker state={done ? 'done' : openState} progress={doneMin / targetMin} />}
    />
  );
  if (!onPress) return row;
  return (
    <Touchable label={`${title}, ${subtitle}`} onPress={() => onPress()}>
      {row}
    </Touchable>
  );
}
