import { GRADES, type Grade } from '@cuebird/domain/word-plan/memoryModel';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

const GRADE_TINTS = { forgot: 'weak', unsure: 'fair', gotIt: 'good' } as const;

interface Props {
  /** Returns the days until the word is due after grade, or null when that is not known. */
  getIntervalDays(grade: Grade): number | null;
  onGrade(grade: Grade): void;
}

export function GradeButtons({ getIntervalDays, onGrade }: Props): ReactElement {
  const { t } = useTranslation('cards');
  const { tints } = useTheme();

  function describeInterval(dayCount: number | null): string | undefined {
    if (dayCount === null) return undefined;
    if (dayCount === 0) return t('interval.today');
    return dayCount === 1 ? t('interval.tomorrow') : t('interval.days', { dayCount });
  }

  return (
    <Row gap="sm" align="stretch">
      {GRADES.map((grade) => {
        const tint = GRADE_TINTS[grade];
        const interval = describeInterval(getIntervalDays(grade));
        return (
          <Touchable
            key={grade}
            label={t(`grades.${grade}`)}
            accessibilityHint={interval}
            onPress={() => onGrade(grade)}
            style={[styles.button, { backgroundColor: tints[tint].soft }]}
          >
            <Text variant="row" color={tint} align="center">
              {t(`grades.${grade}`)}
            </Text>
            {interval ? (
              <Text variant="caption" color={tint} align="center">
                {interval}
              </Text>
            ) : null}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 60,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
