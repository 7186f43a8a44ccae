import {
  WEEKLY_BOARDS,
  type Leaderboard,
  type WeeklyBoard,
} from '@cuebird/domain/community/leaderboards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useFindSceneAction } from '@/components/community/useFindSceneAction';
import { useTimeLeft } from '@/components/community/useTimeLeft';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { OptionList } from '@/components/ui/OptionList';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLeaderboardQuery } from '@/data/publications';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { LeaderboardRow } from './LeaderboardRow';
import { OwnRankCard } from './OwnRankCard';
import { Podium, PODIUM_RANK_COUNT } from './Podium';

interface BoardProps {
  board: WeeklyBoard;
  leaderboard: Leaderboard;
  onChooseBoard(): void;
}

function WeeklyBoardView({
  board,
  leaderboard: { items, resetsAt },
  onChooseBoard,
}: BoardProps): ReactElement {
  const { t } = useTranslation('community');
  const timeLeft = useTimeLeft(resetsAt ?? '');
  const findSceneAction = useFindSceneAction();
  return (
    <>
      <Card tint="primary" gap="xs" style={styles.podiumCard}>
        <Row gap="sm" justify="space-between">
          <Touchable
            label={t(`rankings.${board}.title`)}
            style={styles.boardButton}
            onPress={onChooseBoard}
          >
            <Text variant="row">{t(`rankings.${board}.title`)}</Text>
            <Icon name="chevron-down" size={18} />
          </Touchable>
          <Text variant="caption" color="accent">
            {t('rankings.resetsIn', { timeLeft })}
          </Text>
        </Row>
        {items.length > 0 && <Podium entries={items} />}
      </Card>
      {items.length === 0 && (
        <EmptyState
          pose="cheering"
          title={t('rankings.emptyTitle')}
          message={t('rankings.emptyMessage')}
          action={findSceneAction}
        />
      )}
      <ListCard>
        {items
          .filter(({ rank }) => rank > PODIUM_RANK_COUNT)
          .map((entry) => (
            <LeaderboardRow
              key={entry.learner.id}
              entry={entry}
              subtitle={
                board === 'weeklyScore'
                  ? t('rankings.workCount', { count: entry.workCount })
                  : undefined
              }
            />
          ))}
      </ListCard>
    </>
  );
}

export function RankingsSection(): ReactElement {
  const { t } = useTranslation('community');
  const [board, setBoard] = useState<WeeklyBoard>('weeklyScore');
  const [isChoosingBoard, setIsChoosingBoard] = useState(false);
  const query = useLeaderboardQuery({ board });
  const refreshControl = usePullToRefresh(query.refetch);
  return (
    <>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <QueryView query={query} skeleton={<SkeletonList heights={[256, 190]} />}>
          {(leaderboard) => (
            <WeeklyBoardView
              board={board}
              leaderboard={leaderboard}
              onChooseBoard={() => setIsChoosingBoard(true)}
            />
          )}
        </QueryView>
      </ScrollView>
      {query.data && <OwnRankCard board={board} leaderboard={query.data} />}
      <Sheet
        title={t('sections.rankings')}
        isVisible={isChoosingBoard}
        onClose={() => setIsChoosingBoard(false)}
      >
        <OptionList
          options={WEEKLY_BOARDS.map((value) => ({
            value,
            title: t(`rankings.${value}.title`),
            subtitle: t(`rankings.${value}.rule`),
          }))}
          value={board}
          onChange={(value) => {
            setBoard(value);
            setIsChoosingBoard(false);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs + 2,
  },
  podiumCard: { paddingVertical: 0 },
  boardButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE + SPACING.sm,
  },
});
