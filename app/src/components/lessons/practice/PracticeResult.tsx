import { calculatePracticeScore } from '@cuebird/domain/lessons/practice';
import { getScoreGrade } from '@cuebird/domain/scoring/scoreRules';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScoreRing } from '@/components/scoring/ScoreRing';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { Mascot } from '@/components/ui/Mascot';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLessonsQuery } from '@/data/lessons';
import { useFormat } from '@/i18n/useFormat';
import type { OpenLesson } from '@/storage/openLessons';

import { NextLessonCard } from '../NextLessonCard';

interface Props {
  finishedLesson: OpenLesson;
  onOpenLesson(lessonId: string): void;
}

export function PracticeResult({
  finishedLesson: { lang, lesson, practice },
  onOpenLesson,
}: Props): ReactElement {
  const { t } = useTranslation(['lessons', 'common']);
  const { selectText } = useFormat();
  const navigation = useNavigation();
  const { data: lessons } = useLessonsQuery(lang, lesson.module);
  const score = calculatePracticeScore(practice);

  return (
    <Screen
      headerKind="close"
      contentWidth="narrow"
      footer={
        <Row gap="sm">
          <Button
            fill
            label={t('result.again')}
            variant="soft"
            onPress={() => onOpenLesson(lesson.id)}
          />
          <Button fill label={t('common:done')} onPress={navigation.goBack} />
        </Row>
      }
    >
      {score === null ? (
        <EmptyState
          pose="listening"
          title={t('result.skippedTitle')}
          message={t('result.skippedMessage')}
        />
      ) : (
        <Column gap="xl" justify="center" style={styles.content}>
          <Row gap="lg" justify="center">
            <Mascot pose={getScoreGrade(score) === 'weak' ? 'reading' : 'cheering'} size={132} />
            <ScoreRing score={score} size={132} />
          </Row>
          <Column gap="xs">
            <Text role="heading" variant="title" align="center">
              {t(`result.${getScoreGrade(score)}`)}
            </Text>
            <Text color="muted" align="center">
              {selectText(lesson.title)}
            </Text>
          </Column>
          {lessons && (
            <NextLessonCard lessons={lessons} buttonVariant="soft" onOpen={onOpenLesson} />
          )}
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
