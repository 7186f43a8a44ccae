import type { LearnerSummary } from '@cuebird/domain/community/learners';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useProfile } from '@/data/profile';
import { useLayout } from '@/hooks/useLayout';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { useOpenCommunityItem } from './useOpenCommunityItem';

export interface PairSide {
  /** Null for an opponent who has yet to accept an open challenge. */
  learner: LearnerSummary | null;
  caption: string;
  score: number | null;
  isWinner?: boolean;
}

interface Props {
  title: string;
  subtitle: string;
  /** Stands between the two learners. */
  separator: string;
  sides: [PairSide, PairSide];
}

function PairMember({
  learner,
  caption,
  score,
  isWinner,
  showsScore,
}: PairSide & { showsScore: boolean }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('community');
  const { isTablet } = useLayout();
  const openItem = useOpenCommunityItem();
  const name = useProfile().id === learner?.id ? t('you') : (learner?.displayName ?? t('anyone'));
  return (
    <Touchable
      label={[name, caption, score].join(' ')}
      disabled={!learner}
      style={styles.member}
      onPress={() => learner && openItem({ kind: 'learner', id: learner.id })}
    >
      <View style={[styles.ring, isWinner && styles.winnerRing]}>
        <Avatar avatarId={learner?.avatarId ?? null} size={isTablet ? 96 : 68} />
        {isWinner && (
          <View style={styles.trophy}>
            <Icon name="trophy" color="onGold" size={14} />
          </View>
        )}
      </View>
      <Text variant="row" numberOfLines={1}>
        {name}
      </Text>
      {caption ? (
        <Text variant="caption" color="accent" align="center">
          {caption}
        </Text>
      ) : null}
      {showsScore && (
        <Text variant="title" color={score === null ? 'accent' : 'text'} isTabular>
          {score ?? '–'}
        </Text>
      )}
    </Touchable>
  );
}

/** The two learners of a contest or a joint dub, face to face. */
export function PairCard({ title, subtitle, separator, sides }: Props): ReactElement {
  const styles = useStyles();
  const showsScore = sides.some(({ score }) => score !== null);
  return (
    <Card tint="primary" gap="xs">
      <Text role="heading" variant="section" align="center">
        {title}
      </Text>
      <Text variant="caption" color="accent" align="center">
        {subtitle}
      </Text>
      <Row align="flex-start" style={styles.pair}>
        <PairMember {...sides[0]} showsScore={showsScore} />
        <Text variant="section" weight="extrabold" color="accent" style={styles.separator}>
          {separator}
        </Text>
        <PairMember {...sides[1]} showsScore={showsScore} />
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pair: { marginTop: SPACING.md },
  member: { flex: 1, alignItems: 'center' },
  separator: { marginTop: SPACING.xl },
  ring: {
    marginBottom: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    borderColor: colors.card,
  },
  winnerRing: { borderColor: colors.gold },
  trophy: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.gold,
  },
}));
