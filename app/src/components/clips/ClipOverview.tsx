import type { Clip } from '@cuebird/domain/clips/clip';
import { use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ClipCommunityButtons } from '@/components/community/ClipCommunityButtons';
import { ClipLeaderboard } from '@/components/rankings/ClipLeaderboard';
import { Column } from '@/components/ui/Column';
import { Screen } from '@/components/ui/Screen';
import { DetailPaneContext } from '@/components/ui/SplitView';
import { useAccount } from '@/hooks/useAccount';
import { useClipPlayer } from '@/hooks/useClipPlayer';
import { useLayout } from '@/hooks/useLayout';
import { CONTENT_WIDTHS, SPACING } from '@/theme/tokens';

import { ClipBadges } from './ClipBadges';
import { ClipHeaderButtons } from './ClipHeaderButtons';
import { ClipHeading } from './ClipHeading';
import { ClipLineList } from './ClipLineList';
import { ClipPlayer } from './ClipPlayer';
import { DubButton } from './DubButton';
import { useAddClipWord } from './useAddClipWord';
import { useClipEyebrow } from './useClipEyebrow';

export interface ClipOverviewProps {
  clip: Clip;
  /** A character chosen on an earlier screen. */
  speaker?: string;
  startsPlaying?: boolean;
  headerTitle?: string;
  /** Shown between the clip's badges and its lines. */
  banner?: ReactNode;
}

export function ClipOverview({
  clip,
  speaker,
  startsPlaying = true,
  headerTitle,
  banner,
}: ClipOverviewProps): ReactElement {
  const { api } = useAccount();
  const { isTablet, isSplit } = useLayout();
  const isInDetailPane = use(DetailPaneContext);
  const eyebrow = useClipEyebrow(clip);
  const addWord = useAddClipWord(clip);
  const playback = useClipPlayer(clip.mediaUrl && api.resolveUrl(clip.mediaUrl), { startsPlaying });
  const hasTwoColumns = isSplit && !isInDetailPane;
  const isOpenToCommunity = clip.status === 'approved' && !clip.isLocked;

  const actions = (
    <View style={[styles.actions, isTablet && styles.actionRow]}>
      <Column fill={isTablet}>
        <DubButton clip={clip} speaker={speaker} />
      </Column>
      {isOpenToCommunity && (
        <Column fill={isTablet} justify="center">
          <ClipCommunityButtons clip={clip} />
        </Column>
      )}
    </View>
  );
  const leaderboard = isOpenToCommunity && <ClipLeaderboard clipId={clip.id} />;
  const summary = (
    <>
      {!isInDetailPane && <ClipHeading clip={clip} />}
      <ClipBadges clip={clip} />
      {banner}
    </>
  );
  return (
    <Screen
      isScrollable={false}
      contentWidth={isSplit ? 'wide' : 'regular'}
      title={isInDetailPane ? clip.title : headerTitle}
      eyebrow={eyebrow}
      headerRight={<ClipHeaderButtons clip={clip} />}
      footer={actions}
    >
      <View style={[styles.fill, hasTwoColumns && styles.columns]}>
        <View style={hasTwoColumns && styles.playerColumn}>
          <View style={isTablet && styles.insetPlayer}>
            <ClipPlayer clip={clip} playback={playback} onWordPress={addWord} />
          </View>
          {hasTwoColumns && (
            <ScrollView contentContainerStyle={styles.content}>
              {summary}
              {leaderboard}
            </ScrollView>
          )}
        </View>
        <View style={styles.fill}>
          <ScrollView
            contentContainerStyle={[styles.content, hasTwoColumns && styles.lineColumnContent]}
          >
            {!hasTwoColumns && summary}
            <ClipLineList clip={clip} playback={playback} onWordPress={addWord} />
            {!hasTwoColumns && leaderboard}
          </ScrollView>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  playerColumn: { flex: 1.6 },
  insetPlayer: { paddingHorizontal: SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  actions: { gap: SPACING.sm },
  actionRow: {
    flexDirection: 'row-reverse',
    alignSelf: 'flex-end',
    width: '100%',
    maxWidth: CONTENT_WIDTHS.regular,
  },
  lineColumnContent: { paddingTop: 0, paddingLeft: 0 },
});
