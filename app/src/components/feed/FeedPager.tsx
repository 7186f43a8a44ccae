import type { Clip } from '@cuebird/domain/clips/clip';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { clamp } from 'es-toolkit';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/theme/tokens';

import { FeedEndPage } from './FeedEndPage';
import { FeedPage, type PageSize } from './FeedPage';
import type { Feed } from './useFeed';

const END_PAGE = 'endPage';
type Page = Clip | typeof END_PAGE;

interface Props {
  feed: Feed;
  /** FlashList caches page heights, so the pager must remount when this changes. */
  pageSize: PageSize;
  /** Set while a sheet covers the feed. */
  isCovered: boolean;
  onAddWord(clip: Clip): void;
}

export function FeedPager({ feed, pageSize, isCovered, onAddWord }: Props): ReactElement {
  const { t } = useTranslation('discovery');
  const { isTablet } = useLayout();
  const { clips, activeIndex } = feed;
  const listRef = useRef<FlashListRef<Page>>(null);
  const isPositionRestored = useRef(activeIndex === 0);

  function scrollToPage(index: number, animated = false): void {
    listRef.current?.scrollToOffset({ offset: index * pageSize.height, animated });
  }

  function restorePosition(_contentWidth: number, contentHeight: number): void {
    const measuredPageCount = Math.round(contentHeight / pageSize.height);
    if (isPositionRestored.current || measuredPageCount <= activeIndex) return;
    isPositionRestored.current = true;
    scrollToPage(activeIndex);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    // A rotation moves the offset before pageSize follows, which is not a swipe.
    if (Math.abs(nativeEvent.layoutMeasurement.height - pageSize.height) > 1) return;
    const pageIndex = Math.round(nativeEvent.contentOffset.y / pageSize.height);
    feed.setActiveIndex(clamp(pageIndex, 0, clips.length));
  }

  function renderPage(page: Page, index: number): ReactElement {
    const isActive = index === activeIndex;
    if (page === END_PAGE) {
      return (
        <View aria-hidden={!isActive} style={[pageSize, styles.endPage]}>
          <FeedEndPage query={feed.query} onRestart={() => scrollToPage(0)} />
        </View>
      );
    }
    // The key gives a recycled cell a new player and new state.
    return (
      <FeedPage
        key={page.id}
        clip={page}
        size={pageSize}
        isActive={isActive}
        hasPlayer={feed.hasPlayer(index)}
        isCovered={isCovered}
        onAddWord={() => onAddWord(page)}
      />
    );
  }

  return (
    <>
      <FlashList<Page>
        ref={listRef}
        testID="feed"
        data={[...clips, END_PAGE]}
        keyExtractor={(page) => (page === END_PAGE ? page : page.id)}
        renderItem={({ item, index }) => renderPage(item, index)}
        pagingEnabled
        drawDistance={pageSize.height}
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={handleScroll}
        onContentSizeChange={restorePosition}
      />
      {isTablet && clips.length > 0 && (
        <Column gap="md" justify="center" style={styles.pagingButtons}>
          <IconButton
            label={t('feed.previous')}
            icon="chevron-up"
            variant="card"
            isDisabled={activeIndex === 0}
            onPress={() => scrollToPage(activeIndex - 1, true)}
          />
          <IconButton
            label={t('feed.next')}
            icon="chevron-down"
            variant="card"
            isDisabled={activeIndex === clips.length}
            onPress={() => scrollToPage(activeIndex + 1, true)}
          />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  endPage: { paddingHorizontal: SPACING.lg },
  pagingButtons: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: SPACING.lg,
    pointerEvents: 'box-none',
  },
});
