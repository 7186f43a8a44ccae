import {
  AVATAR_IDS,
  profileFieldsSchema,
  type ProfileFields,
} from '@cuebird/domain/accounts/profile';
import { getStudyLanguage } from '@cuebird/domain/languages';
import { sample } from 'es-toolkit';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Mascot, type MascotPose } from '@/components/ui/Mascot';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { useUpdateProfileMutation } from '@/data/profile';
import { useAccount } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { signOut } from '@/services/session';
import { createTheme, ThemeContext, useTheme } from '@/theme/theme';

import { AvatarPicker } from './AvatarPicker';
import { GoalPicker } from './GoalPicker';
import { IdentityPicker } from './IdentityPicker';
import { LanguagePicker } from './LanguagePicker';
import { NameField } from './NameField';
import { StepLayout } from './StepLayout';

const STEPS = ['language', 'name', 'identity', 'goal', 'level'] as const;
type Step = (typeof STEPS)[number];

type Answers = Partial<ProfileFields> &
  Pick<ProfileFields, 'learnLang' | 'displayName' | 'avatarId'>;

const POSES: Partial<Record<Step, MascotPose>> = {
  language: 'speaking',
  name: 'listening',
  identity: 'reading',
  goal: 'cheering',
};

function isStepAnswered(step: Step, answers: Answers): boolean {
  if (step === 'name')
    return profileFieldsSchema.shape.displayName.safeParse(answers.displayName).success;
  if (step === 'identity' || step === 'goal') return answers[step] !== undefined;
  return true;
}

export function OnboardingScreen({
  onLevelTestChosen,
}: {
  onLevelTestChosen(isChosen: boolean): void;
}): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const account = useAccount();
  const updateProfile = useUpdateProfileMutation();
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState<Answers>(() => ({
    learnLang: 'en-US',
    displayName: '',
    avatarId: sample(AVATAR_IDS),
  }));
  const { isTablet } = useLayout();
  const { scheme } = useTheme();
  const previewTheme = useMemo(
    () => createTheme(scheme, answers.learnLang),
    [scheme, answers.learnLang],
  );

  useEffect(() => {
    if (stepIndex === 0 || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  function changeAnswers(changes: Partial<Answers>): void {
    setAnswers({ ...answers, ...changes });
  }

  function completeOnboarding(takesLevelTest: boolean): void {
    onLevelTestChosen(takesLevelTest);
    updateProfile.mutate({ body: answers });
  }

  const step = STEPS[stepIndex];
  const stepLabel = t('onboarding.step', { step: stepIndex + 1, total: STEPS.length });
  const isEnglish = getStudyLanguage(answers.learnLang) === 'en';
  const footer =
    step === 'level' ? (
      <>
        <Button
          label={t(isEnglish ? 'onboarding.takeLevelTest' : 'onboarding.chooseLevel')}
          isLoading={updateProfile.isPending}
          onPress={() => completeOnboarding(true)}
        />
        <Button
          label={t('onboarding.skip')}
          variant="soft"
          isDisabled={updateProfile.isPending}
          onPress={() => completeOnboarding(false)}
        />
      </>
    ) : (
      <Button
        label={t('common:continue')}
        isDisabled={!isStepAnswered(step, answers)}
        onPress={() => setStepIndex(stepIndex + 1)}
      />
    );

  return (
    <ThemeContext value={previewTheme}>
      <Screen
        contentWidth="narrow"
        headerCenter={<ProgressBar label={stepLabel} progress={(stepIndex + 1) / STEPS.length} />}
        headerRight={<Badge label={stepLabel} />}
        onLeave={() => (stepIndex > 0 ? setStepIndex(stepIndex - 1) : signOut(account))}
        footer={footer}
      >
        <StepLayout
          title={t(`onboarding.${step}.title`)}
          subtitle={t(`onboarding.${step}.subtitle`)}
          pose={POSES[step]}
        >
          {step === 'language' && (
            <LanguagePicker
              value={answers.learnLang}
              onChange={(learnLang) => changeAnswers({ learnLang })}
            />
          )}
          {step === 'name' && (
            <>
              <NameField
                value={answers.displayName}
                onChangeText={(displayName) => changeAnswers({ displayName })}
              />
              <AvatarPicker
                value={answers.avatarId}
                onChange={(avatarId) => changeAnswers({ avatarId })}
              />
            </>
          )}
          {step === 'identity' && (
            <IdentityPicker
              value={answers.identity ?? null}
              onChange={(identity) => changeAnswers({ identity })}
            />
          )}
          {step === 'goal' && (
            <GoalPicker value={answers.goal ?? null} onChange={(goal) => changeAnswers({ goal })} />
          )}
          {step === 'level' && (
            <Column fill={!isTablet} gap="xl" align="center" justify="center">
              <Mascot pose="reading" size={isTablet ? 280 : 200} />
              <Badge
                icon="time-outline"
                label={t(
                  isEnglish ? 'onboarding.levelTestFacts' : 'onboarding.selfAssessmentFacts',
                )}
              />
            </Column>
          )}
        </StepLayout>
      </Screen>
    </ThemeContext>
  );
}
