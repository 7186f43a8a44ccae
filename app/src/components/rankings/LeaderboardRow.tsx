import type { LeaderboardEntry } from '@cuebird/domain/community/leaderboards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenCommunityItem } from '@/components/community/useOpenCommunityItem';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/data/profile';
import { useFormat } from '@/i18n/useFormat';

interface Props {
  /** A learner who is not on the board has no rank or value. */
  entry: Pick<LeaderboardEntry, 'learner'> & Partial<LeaderboardEntry>;
  subtitle?: string;
}

export function LeaderboardRow({ entry: { learner, rank, value }, subtitle }: Props): ReactElement {
  const { t } = useTranslation('community');
  const { formatNumber } = useFormat();
  const openItem = useOpenCommunityItem();
  const isOwn = useProfile().id === learner.id;
  return (
    <ListRow
      leading={
        <Row gap="xs">
          <Text
            variant="row"
            weight="bold"
            color={isOwn ? 'primary' : 'muted'}
            isTabular
            style={styles.rank}
          >
            {rank === undefined ? '–' : formatNumber(rank)}
          </Text>
          <Avatar avatarId={learner.avatarId} />
        </Row>
      }
      title={isOwn ? t('you') : learner.displayName}
      subtitle={subtitle}
      trailing={
        value !== undefined && (
          <Text
            variant="row"
            weight="bold"
            isTabular
            aria-label={t('rankings.rankLabel', { rank, value })}
          >
            {formatNumber(value)}
          </Text>
        )
      }
      onPress={() => openItem({ kind: 'learner', id: learner.id })}
    />
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 26 } });
