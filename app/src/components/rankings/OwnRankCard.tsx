import type { Leaderboard, WeeklyBoard } from '@cuebird/domain/community/leaderboards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { useProfile } from '@/data/profile';
import { SPACING } from '@/theme/tokens';

import { LeaderboardRow } from './LeaderboardRow';

/** The learner's own rank, fixed below the scrolling board. */
export function OwnRankCard({
  board,
  leaderboard: { items, ownEntry },
}: {
  board: WeeklyBoard;
  leaderboard: Leaderboard;
}): ReactElement {
  const { t } = useTranslation('community');
  const profile = useProfile();

  function describeNextStep(): string {
    if (!ownEntry) return t('rankings.unranked');
    if (ownEntry.rank === 1) return t('rankings.leading');
    const entryAbove = items.find(({ rank }) => rank === ownEntry.rank - 1);
    if (!entryAbove) return t('rankings.workCount', { count: ownEntry.workCount });
    return t(`rankings.${board}.toPass`, {
      count: entryAbove.value - ownEntry.value + 1,
      rank: entryAbove.rank,
    });
  }

  return (
    <Card isSelected style={styles.card}>
      <LeaderboardRow entry={ownEntry ?? { learner: profile }} subtitle={describeNextStep()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm, paddingVertical: 0 },
});
