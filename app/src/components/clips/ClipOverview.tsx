import type { Clip } from '@cuebird/domain/clips/clip';
import { use, useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ClipCommunityButtons } from '@/components/community/ClipCommunityButtons';
import { ClipLeaderboard } from '@/components/rankings/ClipLeaderboard';
import { Screen } from '@/components/ui/Screen';
import { DetailPaneContext } from '@/components/ui/SplitView';
import { useAccount } from '@/hooks/useAccount';
import { useClipPlayer } from '@/hooks/useClipPlayer';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/theme/tokens';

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
  /** Shown between the clip's facts and its lines. */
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
  const isScreenActive = useIsScreenActive();
  const eyebrow = useClipEyebrow(clip);
  const addWord = useAddClipWord(clip);
  const playback = useClipPlayer(clip.mediaUrl && api.resolveUrl(clip.mediaUrl));
  const hasTwoColumns = isSplit && !isInDetailPane;

  // A refetch can replace the media URL, and so the player, while another screen covers this one.
  const autoplay = useEffectEvent(() => {
    if (isScreenActive && clip.mediaUrl !== null) void playback.playRange();
  });
  useEffect(() => {
    if (startsPlaying) autoplay();
  }, [playback, startsPlaying]);

  const actions = (
    <>
      <DubButton clip={clip} speaker={speaker} />
      <ClipCommunityButtons clip={clip} />
    </>
  );
  const showsLeaderboard = clip.status === 'approved' && !clip.isLocked;
  const leaderboard = showsLeaderboard && <ClipLeaderboard clipId={clip.id} />;
  const facts = (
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
      footer={!hasTwoColumns && actions}
    >
      <View style={[styles.fill, hasTwoColumns && styles.columns]}>
        <View style={hasTwoColumns && styles.playerColumn}>
          <View style={isTablet && styles.insetPlayer}>
            <ClipPlayer clip={clip} playback={playback} onWordPress={addWord} />
          </View>
          {hasTwoColumns && (
            <ScrollView contentContainerStyle={styles.content}>
              {facts}
              {leaderboard}
            </ScrollView>
          )}
        </View>
        <View style={styles.fill}>
          <ScrollView
            contentContainerStyle={[styles.content, hasTwoColumns && styles.lineColumnContent]}
          >
            {!hasTwoColumns && facts}
            <ClipLineList clip={clip} playback={playback} onWordPress={addWord} />
            {!hasTwoColumns && leaderboard}
          </ScrollView>
          {hasTwoColumns && <View style={styles.columnActions}>{actions}</View>}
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
  columnActions: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm, paddingLeft: 0 },
  lineColumnContent: { paddingTop: 0, paddingLeft: 0 },
});
