import { getStudyLanguage } from '@cuebird/domain/languages';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useProfile } from '@/data/profile';
import { useAccountStore } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/routes';
import { levelTestRunStore } from '@/storage/levelTestRun';

import { LevelTestIntro } from './LevelTestIntro';
import { LevelTestQuestion } from './LevelTestQuestion';
import { SelfAssessment } from './SelfAssessment';

/** English has a test. Learners of Japanese and Mandarin choose their level. */
export function LevelTestScreen({ route, navigation }: ScreenProps<'LevelTest'>): ReactNode {
  const { t } = useTranslation('levelTest');
  const studyLanguage = getStudyLanguage(useProfile().learnLang);
  const run = useAccountStore(levelTestRunStore, (state) => state.run);
  const [runningTestId, setRunningTestId] = useState<string>();

  // The stored run disappears when it is finished.
  const finishedTestId = run ? undefined : runningTestId;
  useEffect(() => {
    if (finishedTestId) navigation.replace('LevelTestResult', { testId: finishedTestId });
  }, [finishedTestId, navigation]);

  const skipButton = route.params?.isOnboarding && (
    <Button label={t('skip')} variant="plain" size="small" onPress={navigation.goBack} />
  );
  if (studyLanguage !== 'en')
    return <SelfAssessment studyLanguage={studyLanguage} headerRight={skipButton} />;
  if (!runningTestId)
    return <LevelTestIntro pausedRun={run} headerRight={skipButton} onStart={setRunningTestId} />;
  return run && <LevelTestQuestion run={run} onPause={() => setRunningTestId(undefined)} />;
}
