import type { LearningLanguage } from '@cuebird/domain/languages';
import { startPractice } from '@cuebird/domain/lessons/practice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useLessonQuery, useOpenLesson } from '@/data/lessons';
import { useAccount } from '@/hooks/useAccount';
import { useSpeech } from '@/hooks/useSpeech';
import { saveOpenLesson } from '@/services/lessons/openLessons';

import { LessonContent } from './LessonContent';

const SKELETON_HEIGHTS = [108, 170, 64, 64, 64];

interface Props {
  lang: LearningLanguage;
  lessonId: string;
  /** Called once the lesson's practice is saved as an open lesson. */
  onPractise(): void;
}

/** The explanation and examples of a lesson, which lead to its practice. */
export function LessonOverview({ lang, lessonId, onPractise }: Props): ReactElement {
  const { t } = useTranslation('lessons');
  const account = useAccount();
  const query = useLessonQuery(lang, lessonId);
  const isOpen = useOpenLesson(lang, lessonId) !== undefined;
  const { voiceStatus } = useSpeech(lang);
  const lesson = query.data;

  function openPractice(): void {
    if (lesson && !isOpen) {
      const practice = startPractice(lesson.exercises, voiceStatus === 'available');
      saveOpenLesson(account, { lang, lesson, practice });
    }
    onPractise();
  }

  return (
    <Screen
      title={t('lesson')}
      footer={
        lesson && (
          <Button
            label={t(isOpen ? 'resume' : 'start')}
            isLoading={voiceStatus === 'loading'}
            onPress={openPractice}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<SkeletonList heights={SKELETON_HEIGHTS} />}>
        {(loadedLesson) => <LessonContent lang={lang} lesson={loadedLesson} />}
      </QueryView>
    </Screen>
  );
}
