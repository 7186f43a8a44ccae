import type { Clip } from '@cuebird/domain/clips/clip';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClipBackdrop } from '@/components/clips/ClipBackdrop';
import { ClipCover } from '@/components/clips/ClipCover';
import { LockOverlay } from '@/components/clips/LockOverlay';
import { useAddClipWord } from '@/components/clips/useAddClipWord';
import { useLayout } from '@/hooks/useLayout';
import { RADIUS, SPACING } from '@/theme/tokens';

import { FeedCaption } from './FeedCaption';
import { FeedSidePanel, SIDE_PANEL_WIDTH } from './FeedSidePanel';
import { FeedVideo, type SpokenPosition } from './FeedVideo';

// A video fills the page if that enlarges it by no more than this factor over fitting in.
const MAX_CROP_FACTOR = 1.3;
/** Room for the header and the paging buttons around a video that has a side panel. */
const WIDE_PAGE_MARGIN = 76;
const START_POSITION: SpokenPosition = { lineIndex: 0, wordIndex: -1 };

export interface PageSize {
  width: number;
  height: number;
}

interface Props {
  clip: Clip;
  size: PageSize;
  isActive: boolean;
  hasPlayer: boolean;
  isCovered: boolean;
  onAddWord(): void;
}

function calculateVideoWidth(aspectRatio: number, page: PageSize, hasSidePanel: boolean): number {
  if (hasSidePanel) {
    const maxWidth = page.width - 2 * WIDE_PAGE_MARGIN - SIDE_PANEL_WIDTH - SPACING.xl;
    return Math.min(maxWidth, (page.height - 2 * WIDE_PAGE_MARGIN) * aspectRatio);
  }
  const fittingWidth = Math.min(page.width, page.height * aspectRatio);
  const fillingWidth = Math.max(page.width, page.height * aspectRatio);
  return fillingWidth / fittingWidth <= MAX_CROP_FACTOR ? fillingWidth : fittingWidth;
}

export function FeedPage({
  clip,
  size,
  isActive,
  hasPlayer,
  isCovered,
  onAddWord,
}: Props): ReactElement {
  const { isSplit } = useLayout();
  const addWord = useAddClipWord(clip);
  const [position, setPosition] = useState(START_POSITION);
  const videoWidth = calculateVideoWidth(clip.aspectRatio, size, isSplit);
  const fillsPage = videoWidth >= Math.max(size.width, size.height * clip.aspectRatio);
  const Caption = isSplit ? FeedSidePanel : FeedCaption;
  return (
    <View aria-hidden={!isActive} style={[styles.page, size]}>
      {!fillsPage && <ClipBackdrop coverUrl={clip.coverUrl} />}
      <ClipCover
        clip={clip}
        variant="plain"
        width={videoWidth}
        aspectRatio={clip.aspectRatio}
        style={[
          isSplit ? styles.roundedVideo : styles.video,
          !isSplit && clip.aspectRatio >= 1 && styles.aboveCaption,
        ]}
      >
        {clip.mediaUrl === null && <LockOverlay />}
        {clip.mediaUrl !== null && hasPlayer && (
          <FeedVideo
            mediaUrl={clip.mediaUrl}
            lines={clip.lines}
            aspectRatio={clip.aspectRatio}
            isActive={isActive}
            isCovered={isCovered}
            onPositionChange={setPosition}
          />
        )}
      </ClipCover>
      <Caption clip={clip} position={position} onWordPress={addWord} onAddWord={onAddWord} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    overflow: 'hidden',
  },
  video: { borderRadius: 0 },
  roundedVideo: { borderRadius: RADIUS.sheet },
  aboveCaption: { marginBottom: 150 },
});
