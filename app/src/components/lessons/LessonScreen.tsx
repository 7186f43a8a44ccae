import type { ReactElement } from 'react';

import { useProfile } from '@/data/profile';
import type { ScreenProps } from '@/navigation/routes';

import { LessonOverview } from './LessonOverview';

export function LessonScreen({ route, navigation }: ScreenProps<'Lesson'>): ReactElement {
  const { learnLang } = useProfile();
  const { lessonId, lang = learnLang } = route.params;
  return (
    <LessonOverview
      lang={lang}
      lessonId={lessonId}
      onPractise={() => navigation.replace('LessonPractice', route.params)}
    />
  );
}
