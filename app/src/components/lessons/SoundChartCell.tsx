import { getScoreGrade } from '@cuebird/domain/scoring/scoreRules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { SPACING } from '@/theme/tokens';

import type { LessonItemProps } from './LessonRow';

/** One cell of the chart of a language's sounds. */
export function SoundChartCell({ lesson, isSelected, onPress }: LessonItemProps): ReactElement {
  const { t } = useTranslation('lessons');
  const title = useFormat().selectText(lesson.title);
  const score = lesson.latestResult?.score;
  const grade = score === undefined ? undefined : getScoreGrade(score);

  return (
    <Card
      label={grade ? `${title}, ${t('score', { score })}` : title}
      tint={grade}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <Text variant="section" numberOfLines={1}>
        {lesson.badge}
      </Text>
      <Row>
        {grade && <Icon name="checkmark" color={grade} size={14} />}
        <Text variant="caption" color={grade ?? 'muted'} numberOfLines={1}>
          {score ?? lesson.preview}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: 0,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
});
