import type { LessonSummary } from '@cuebird/domain/lessons/lesson';
import { selectNextLesson } from '@cuebird/domain/lessons/nextLesson';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/i18n/useFormat';

import { LessonBadge } from './LessonBadge';

interface Props {
  lessons: LessonSummary[];
  /** The lesson that is already open beside the card. */
  selectedId?: string;
  buttonVariant?: ButtonVariant;
  onOpen(lessonId: string): void;
}

/** The lesson to take next, with the progress through its module. */
export function NextLessonCard({
  lessons,
  selectedId,
  buttonVariant,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation('lessons');
  const { selectText } = useFormat();
  const { lesson, reason } = selectNextLesson(lessons, useToday());
  const doneCount = lessons.filter(({ latestResult }) => latestResult).length;
  const progressLabel = t('progress', { done: doneCount, total: lessons.length });

  return (
    <Card>
      <Row gap="lg">
        <LessonBadge text={lesson.badge} size={72} isSolid />
        <Column fill gap="xs">
          <Text variant="label" color="accent">
            {t(`reasons.${reason}`)}
          </Text>
          <Text variant="section">{selectText(lesson.title)}</Text>
          <ProgressBar label={progressLabel} progress={doneCount / lessons.length} />
          <Text variant="caption" color="muted" aria-hidden>
            {progressLabel}
          </Text>
        </Column>
      </Row>
      {lesson.id !== selectedId && (
        <Button label={t('open')} variant={buttonVariant} onPress={() => onOpen(lesson.id)} />
      )}
    </Card>
  );
}
