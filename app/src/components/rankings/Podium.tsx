import type { LeaderboardEntry } from '@cuebird/domain/community/leaderboards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenCommunityItem } from '@/components/community/useOpenCommunityItem';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/hooks/useLayout';
import { useFormat } from '@/i18n/useFormat';
import { createStylesHook, useTheme } from '@/theme/theme';
import { CONTENT_WIDTHS, RADIUS, SPACING } from '@/theme/tokens';

/** In the order in which they stand. */
const STEPS = [
  { rank: 2, medal: 'silver', avatarSize: 54, height: 62 },
  { rank: 1, medal: 'gold', avatarSize: 68, height: 86 },
  { rank: 3, medal: 'bronze', avatarSize: 54, height: 48 },
] as const;

const TABLET_SCALE = 1.5;

export const PODIUM_RANK_COUNT = STEPS.length;

export function Podium({ entries }: { entries: LeaderboardEntry[] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('community');
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const openItem = useOpenCommunityItem();
  const { isTablet, isSplit } = useLayout();
  const scale = isTablet && !isSplit ? TABLET_SCALE : 1;
  return (
    <Row gap="sm" align="flex-end" style={styles.podium}>
      {STEPS.map(({ rank, medal, avatarSize, height }) => {
        const entry = entries.find((candidate) => candidate.rank === rank);
        // A rank is missing above a later one when a block hides its learner.
        const isHidden = entries.some((candidate) => candidate.rank > rank);
        const name =
          entry?.learner.displayName ?? t(isHidden ? 'rankings.hidden' : 'rankings.vacant');
        return (
          <Touchable
            key={rank}
            label={
              entry ? `${name}, ${t('rankings.rankLabel', { rank, value: entry.value })}` : name
            }
            disabled={!entry}
            style={styles.column}
            onPress={() => entry && openItem({ kind: 'learner', id: entry.learner.id })}
          >
            <View style={[styles.ring, { borderColor: colors[medal] }]}>
              <Avatar avatarId={entry?.learner.avatarId ?? null} size={avatarSize * scale} />
            </View>
            <Text weight="semibold" numberOfLines={1}>
              {name}
            </Text>
            {entry && (
              <Text variant="caption" color="accent" isTabular>
                {formatNumber(entry.value)}
              </Text>
            )}
            <View style={[styles.step, { height: height * scale }]}>
              <View style={[styles.stepFill, rank > 1 && styles.paleStepFill]} />
              <Text
                variant="headline"
                weight="extrabold"
                align="center"
                color={rank === 1 ? 'onPrimary' : 'accent'}
                allowFontScaling={false}
              >
                {rank}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  podium: { width: '100%', maxWidth: CONTENT_WIDTHS.narrow, alignSelf: 'center' },
  column: { flex: 1, alignItems: 'center' },
  ring: { borderWidth: 3, borderRadius: RADIUS.pill },
  step: { alignSelf: 'stretch', marginTop: SPACING.xs, paddingTop: SPACING.sm },
  stepFill: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.primary,
  },
  paleStepFill: { opacity: 0.28 },
}));
