import type { LessonSummary } from '@cuebird/domain/lessons/lesson';
import { getScoreGrade } from '@cuebird/domain/scoring/scoreRules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { SPACING } from '@/theme/tokens';

import { LessonBadge } from './LessonBadge';

export interface LessonItemProps {
  lesson: LessonSummary;
  isSelected: boolean;
  onPress(): void;
}

export function LessonRow({ lesson, isSelected, onPress }: LessonItemProps): ReactElement {
  const { t } = useTranslation('lessons');
  const { selectText } = useFormat();
  const { weakSoundScore } = lesson;
  const isWeakSound = weakSoundScore !== null;
  const result = isWeakSound ? null : lesson.latestResult;
  const title = selectText(lesson.title);
  const subtitle = isWeakSound ? t('recentAverage', { score: weakSoundScore }) : lesson.preview;

  return (
    <Card
      label={[title, result ? t('score', { score: result.score }) : subtitle].join(', ')}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <LessonBadge
        text={lesson.badge}
        tint={isWeakSound ? getScoreGrade(weakSoundScore) : 'primary'}
      />
      <Column fill>
        <Text variant="row">{title}</Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {subtitle}
        </Text>
      </Column>
      {result ? (
        <Badge icon="checkmark" label={String(result.score)} tint={getScoreGrade(result.score)} />
      ) : (
        <Icon name="chevron-forward" color="muted" size={18} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
});
