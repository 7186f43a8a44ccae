import { LESSON_MODULES, type LessonModule } from '@cuebird/domain/lessons/lesson';
import { selectNextLesson } from '@cuebird/domain/lessons/nextLesson';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { PanePlaceholder } from '@/components/ui/PanePlaceholder';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { SplitView } from '@/components/ui/SplitView';
import { useLessonsQuery } from '@/data/lessons';
import { useProfile } from '@/data/profile';
import { useLayout } from '@/hooks/useLayout';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/routes';

import { LessonOverview } from './LessonOverview';
import { LessonSections } from './LessonSections';
import { NextLessonCard } from './NextLessonCard';

const SKELETON_HEIGHTS = [176, 72, 72, 72, 72];

export function LessonListScreen({ route, navigation }: ScreenProps<'LessonList'>): ReactElement {
  const { t } = useTranslation('lessons');
  const { learnLang } = useProfile();
  const { module, lang = learnLang } = route.params;
  const { isSplit } = useLayout();
  const today = useToday();
  const query = useLessonsQuery(lang, module);
  const [chosenId, setChosenId] = useState<string>();
  const selectedId = chosenId ?? (query.data && selectNextLesson(query.data, today).lesson.id);

  function changeModule(nextModule: LessonModule): void {
    setChosenId(undefined);
    navigation.setParams({ module: nextModule });
  }

  function openLesson(lessonId: string): void {
    if (isSplit) setChosenId(lessonId);
    else navigation.navigate('Lesson', { lessonId, lang });
  }

  function openPractice(lessonId: string): void {
    // On return, the detail pane shows whichever lesson is next by then.
    setChosenId(undefined);
    navigation.navigate('LessonPractice', { lessonId, lang });
  }

  return (
    <SplitView
      list={
        <Screen title={t('title')} contentWidth="wide" onRefresh={query.refetch}>
          <ChipGroup
            options={LESSON_MODULES.map((value) => ({ value, label: t(`modules.${value}`) }))}
            value={module}
            onChange={changeModule}
          />
          <QueryView query={query} skeleton={<SkeletonList heights={SKELETON_HEIGHTS} />}>
            {(lessons) => (
              <>
                <NextLessonCard
                  lessons={lessons}
                  selectedId={isSplit ? selectedId : undefined}
                  buttonVariant={isSplit ? 'soft' : 'primary'}
                  onOpen={openLesson}
                />
                <LessonSections
                  lang={lang}
                  lessons={lessons}
                  selectedId={isSplit ? selectedId : undefined}
                  onOpen={openLesson}
                />
              </>
            )}
          </QueryView>
        </Screen>
      }
      detail={
        selectedId ? (
          <LessonOverview
            key={selectedId}
            lang={lang}
            lessonId={selectedId}
            onPractise={() => openPractice(selectedId)}
          />
        ) : (
          <PanePlaceholder icon="school-outline" message={t('noSelection')} />
        )
      }
    />
  );
}
