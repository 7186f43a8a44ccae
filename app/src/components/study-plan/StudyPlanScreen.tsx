import { buildTasks } from '@cuebird/domain/study-plan/studyDay';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { ColumnPair } from '@/components/ui/ColumnPair';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { useStudyStatusQuery } from '@/data/studyPlan';
import { useLayout } from '@/hooks/useLayout';

import { ReminderSetting } from './ReminderSetting';
import { StudyCalendar } from './StudyCalendar';
import { TaskRow } from './TaskRow';
import { TodayProgress } from './TodayProgress';
import { useNextTask } from './useNextTask';
import { useOpenTask } from './useOpenTask';

export function StudyPlanScreen(): ReactElement {
  const { t } = useTranslation('studyPlan');
  const navigation = useNavigation();
  const { isSplit } = useLayout();
  const openTask = useOpenTask();
  const query = useStudyStatusQuery();
  const today = query.data?.today;
  const tasks = today?.plan ? buildTasks(today.plan, today.durations) : [];
  const nextTask = useNextTask(today);
  const openSetup = (): void => navigation.navigate('StudyPlanSetup');

  return (
    <Screen
      title={t('title')}
      headerRight={
        today?.plan && (
          <IconButton label={t('setup.edit')} icon="options-outline" onPress={openSetup} />
        )
      }
      onRefresh={query.refetch}
      footer={
        nextTask && (
          <Button
            label={t(`modules.${nextTask.module}.action`)}
            onPress={() => openTask(nextTask.module)}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<SkeletonList heights={[120, 180, 360]} />}>
        {(status) => (
          <ColumnPair isSideBySide={isSplit}>
            {status.today.plan ? (
              <Column gap="md">
                <Card>
                  <TodayProgress day={status.today} />
                </Card>
                <ListCard>
                  {tasks.map((task) => (
                    <TaskRow key={task.module} task={task} onPress={() => openTask(task.module)} />
                  ))}
                </ListCard>
                <Text variant="caption" color="muted" align="center">
                  {t('today.countingHint')}
                </Text>
              </Column>
            ) : (
              <Card>
                <EmptyState
                  pose="reading"
                  title={t('invitation.title')}
                  message={t('invitation.message')}
                  action={{ label: t('invitation.action'), onPress: openSetup }}
                />
              </Card>
            )}
            <Column gap="md">
              <StudyCalendar status={status} />
              <ReminderSetting />
            </Column>
          </ColumnPair>
        )}
      </QueryView>
    </Screen>
  );
}
