import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useStudyStatusQuery } from '@/data/studyPlan';
import { createStylesHook } from '@/theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

export function StreakPill(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('studyPlan');
  const navigation = useNavigation();
  const { data: status } = useStudyStatusQuery();
  if (!status) return null;

  const isTodayDone = status.streakDates.includes(status.today.date);
  return (
    <Touchable
      label={t('streak', { streak: status.streak })}
      onPress={() => navigation.navigate('StudyPlan')}
      style={styles.pill}
    >
      <Icon
        name={isTodayDone ? 'flame' : 'flame-outline'}
        color={status.streak > 0 ? 'flame' : 'muted'}
      />
      <Text variant="row" weight="bold" isTabular>
        {status.streak}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));
