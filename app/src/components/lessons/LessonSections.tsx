import type { LearningLanguage } from '@cuebird/domain/languages';
import type { LessonSummary } from '@cuebird/domain/lessons/lesson';
import { listWeakSoundLessons } from '@cuebird/domain/lessons/nextLesson';
import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { Grid } from '@/components/ui/Grid';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLayout } from '@/hooks/useLayout';

import { LessonRow } from './LessonRow';
import { SoundChartCell } from './SoundChartCell';

const MAX_WEAK_SOUND_COUNT = 5;

interface Props {
  lang: LearningLanguage;
  lessons: LessonSummary[];
  selectedId?: string;
  onOpen(lessonId: string): void;
}

export function LessonSections({ lang, lessons, selectedId, onOpen }: Props): ReactElement {
  const { t } = useTranslation('lessons');
  const { isTablet, isSplit } = useLayout();
  const rowColumnCount = isTablet && !isSplit ? 2 : 1;

  function getSectionTitle({ soundKind, level }: LessonSummary): string {
    if (soundKind) return t(`${lang === 'zh' ? 'mandarinSections' : 'sections'}.${soundKind}`);
    return level ? t('sections.level', { level }) : t('sections.all');
  }

  const sections = [
    {
      title: t('sections.weak'),
      items: listWeakSoundLessons(lessons).slice(0, MAX_WEAK_SOUND_COUNT),
      isChart: false,
    },
    ...Object.entries(groupBy(lessons, getSectionTitle)).map(([title, items]) => ({
      title,
      items,
      isChart: items[0].soundKind !== null,
    })),
  ].filter(({ items }) => items.length > 0);

  return (
    <>
      {sections.map(({ title, items, isChart }) => {
        const Item = isChart ? SoundChartCell : LessonRow;
        return (
          <Column key={title} gap="md">
            <SectionHeader title={title} />
            <Grid columnCount={isChart ? 4 * rowColumnCount : rowColumnCount} gap="sm">
              {items.map((lesson) => (
                <Item
                  key={lesson.id}
                  lesson={lesson}
                  isSelected={lesson.id === selectedId}
                  onPress={() => onOpen(lesson.id)}
                />
              ))}
            </Grid>
          </Column>
        );
      })}
    </>
  );
}
