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

function PairMember({ learner, caption, score, isWinner }: PairSide): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('community');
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
        <Avatar avatarId={learner?.avatarId ?? null} size={68} />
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
      {score !== null && (
        <Text variant="title" isTabular>
          {score}
        </Text>
      )}
    </Touchable>
  );
}

/** The two learners of a contest or a joint dub, face to face. */
export function PairCard({ title, subtitle, separator, sides }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card tint="primary" gap="xs">
      <Text role="heading" variant="section" align="center">
        {title}
      </Text>
      <Text variant="caption" color="accent" align="center">
        {subtitle}
      </Text>
      <Row align="flex-start" style={styles.pair}>
        <PairMember {...sides[0]} />
        <Text variant="section" weight="extrabold" color="accent" style={styles.separator}>
          {separator}
        </Text>
        <PairMember {...sides[1]} />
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
