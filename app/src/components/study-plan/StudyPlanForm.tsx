import { STUDY_MODULES } from '@cuebird/domain/activity/endpoints';
import { saveStudyPlanEndpoint, stopStudyPlanEndpoint } from '@cuebird/domain/study-plan/endpoints';
import { buildTasks } from '@cuebird/domain/study-plan/studyDay';
import {
  MAX_DAILY_MINUTES,
  MIN_DAILY_MINUTES,
  recommendPreset,
  STUDY_PLAN_PRESETS,
  studyPlanSchema,
  type StudyPlan,
} from '@cuebird/domain/study-plan/studyPlan';
import { StackActions, useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column } from '@/components/ui/Column';
import { OptionCard } from '@/components/ui/OptionCard';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/data/profile';
import { useStudyPlanMutation } from '@/data/studyPlan';
import { useToday } from '@/hooks/useToday';

import { MODULE_STYLES } from './moduleStyles';
import { PresetPicker } from './PresetPicker';

export function StudyPlanForm({ savedPlan }: { savedPlan: StudyPlan | null }): ReactElement {
  const { t } = useTranslation('studyPlan');
  const navigation = useNavigation();
  const localDate = useToday();
  const recommendedPlan = STUDY_PLAN_PRESETS[recommendPreset(useProfile())];
  const { control, setValue, reset } = useForm<StudyPlan>({
    defaultValues: savedPlan ?? recommendedPlan,
  });
  const [modules, dailyMinutes] = useWatch({ control, name: ['modules', 'dailyMinutes'] });
  const [isStopSheetVisible, setIsStopSheetVisible] = useState(false);
  const saveMutation = useStudyPlanMutation(saveStudyPlanEndpoint);
  const stopMutation = useStudyPlanMutation(stopStudyPlanEndpoint);

  const plan = { modules, dailyMinutes };
  const isValid = studyPlanSchema.safeParse(plan).success;
  const tasks = buildTasks(plan);
  const mutateOptions = { onSuccess: () => navigation.dispatch(StackActions.popTo('StudyPlan')) };

  return (
    <Screen
      title={t(savedPlan ? 'setup.edit' : 'invitation.action')}
      footer={
        <>
          <Row justify="space-between">
            <Text variant="row">{t('setup.minutes')}</Text>
            <Text variant="section" isTabular>
              {t('minutes', { minutes: dailyMinutes })}
            </Text>
          </Row>
          <Slider
            label={t('setup.minutes')}
            value={dailyMinutes}
            min={MIN_DAILY_MINUTES}
            max={MAX_DAILY_MINUTES}
            onChange={(minutes) => setValue('dailyMinutes', minutes)}
          />
          {!isValid && (
            <Text role="alert" variant="caption" color="weak" align="center">
              {t('setup.noModule')}
            </Text>
          )}
          <Button
            label={t(savedPlan ? 'setup.save' : 'setup.start')}
            isDisabled={!isValid}
            isLoading={saveMutation.isPending}
            onPress={() => saveMutation.mutate({ body: { ...plan, localDate } }, mutateOptions)}
          />
        </>
      }
    >
      <PresetPicker plan={plan} onSelect={(preset) => reset(preset)} />
      <SectionHeader title={t('setup.modules')} />
      <Column gap="sm">
        {STUDY_MODULES.map((module) => {
          const task = tasks.find((candidate) => candidate.module === module);
          const hint = t(`modules.${module}.hint`);
          return (
            <OptionCard
              key={module}
              {...MODULE_STYLES[module]}
              role="checkbox"
              title={t(`modules.${module}.name`)}
              subtitle={task ? `${t('minutes', { minutes: task.targetMin })} · ${hint}` : hint}
              isSelected={task !== undefined}
              onPress={() => setValue('modules', xor(modules, [module]))}
            />
          );
        })}
      </Column>
      {savedPlan && (
        <Button
          label={t('setup.stop')}
          variant="quiet"
          onPress={() => setIsStopSheetVisible(true)}
        />
      )}
      <ConfirmSheet
        isVisible={isStopSheetVisible}
        title={t('setup.stopQuestion')}
        message={t('setup.stopMessage')}
        confirmLabel={t('setup.stopConfirm')}
        isLoading={stopMutation.isPending}
        onConfirm={() => stopMutation.mutate({ query: { localDate } }, mutateOptions)}
        onClose={() => setIsStopSheetVisible(false)}
      />
    </Screen>
  );
}
