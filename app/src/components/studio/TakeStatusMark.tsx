import { getScoreGrade } from '@cuebird/domain/scoring/scoreRules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { DraftTake } from '@/services/works/draftTakes';
import { useTheme } from '@/theme/theme';
import type { TextVariant } from '@/theme/tokens';

/** A take's score, or why it has none yet. */
export function TakeStatusMark({
  take,
  variant,
}: {
  take: DraftTake;
  variant?: TextVariant;
}): ReactElement {
  const { t } = useTranslation('studio');
  const { colors } = useTheme();
  if (typeof take.score === 'number') {
    return (
      <Text variant={variant} weight="bold" color={getScoreGrade(take.score)} isTabular>
        {take.score}
      </Text>
    );
  }
  if (take.status === 'scoring')
    return <ActivityIndicator aria-label={t('scoring')} color={colors.primary} />;
  return <Icon name="time-outline" color="accent" />;
}
