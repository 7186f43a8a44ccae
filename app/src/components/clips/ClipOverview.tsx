import type { Clip } from '@cuebird/domain/clips/clip';
import { use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ClipLeaderboard } from '@/components/rankings/ClipLeaderboard';
import { Screen } from '@/components/ui/Screen';
import { DetailPaneContext } from '@/components/ui/SplitView';
import { useAccount } from '@/hooks/useAccount';
import { useClipPlayer } from '@/hooks/useClipPlayer';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/theme/tokens';

import { ClipActions } from './ClipActions';
import { ClipBadges } from './ClipBadges';
import { ClipHeaderButtons } from './ClipHeaderButtons';
import { ClipHeading } from './ClipHeading';
import { ClipLineList } from './ClipLineList';
import { ClipPlayer } from './ClipPlayer';
import { RelatedClips } from './RelatedClips';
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
  const playback = useClipPlayer(clip.mediaUrl && api.resolveUrl(clip.mediaUrl), { startsPlaying });
  const hasTwoColumns = isSplit && !isInDetailPane;
  const isOpenToCommunity = clip.status === 'approved' && !clip.isLocked;

  const relatedClips = !isInDetailPane && <RelatedClips clip={clip} />;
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
      footer={<ClipActions clip={clip} speaker={speaker} hasCommunityButtons={isOpenToCommunity} />}
    >
      <View style={[styles.fill, hasTwoColumns && styles.columns]}>
        <View style={hasTwoColumns && styles.playerColumn}>
          <View style={isTablet && styles.insetPlayer}>
            <ClipPlayer clip={clip} playback={playback} />
          </View>
          {hasTwoColumns && (
            <ScrollView contentContainerStyle={styles.content}>
              {summary}
              {relatedClips}
            </ScrollView>
          )}
        </View>
        <View style={styles.fill}>
          <ScrollView
            contentContainerStyle={[styles.content, hasTwoColumns && styles.lineColumnContent]}
          >
            {!hasTwoColumns && summary}
            <ClipLineList clip={clip} playback={playback} />
            {isOpenToCommunity && <ClipLeaderboard clipId={clip.id} />}
            {!hasTwoColumns && relatedClips}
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
  lineColumnContent: { paddingTop: 0, paddingLeft: 0 },
});
