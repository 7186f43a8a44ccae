import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const FOLLOW_DELAY_MS = 5_000;
/** From 0, the top of the list, to 1, its bottom. */
const VIEW_POSITION = 0.35;

type FollowedListProps<Item> = { ref: RefObject<FlashListRef<Item> | null> } & Pick<
  FlashListProps<Item>,
  'onLoad' | 'onScrollBeginDrag' | 'onScrollEndDrag'
>;

/** Returns list props that keep index in view, except just after the learner has scrolled. */
export function useFollowedList<Item>(index: number): FollowedListProps<Item> {
  const ref = useRef<FlashListRef<Item>>(null);
  const followsFromMs = useRef(0);
  const isMotionReduced = useReducedMotion();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (!isLoaded || Date.now() < followsFromMs.current) return;
    void ref.current?.scrollToIndex({
      index,
      viewPosition: VIEW_POSITION,
      animated: !isMotionReduced,
    });
  }, [index, isLoaded, isMotionReduced]);

  return {
    ref,
    onLoad: () => setIsLoaded(true),
    onScrollBeginDrag() {
      followsFromMs.current = Infinity;
    },
    onScrollEndDrag() {
      followsFromMs.current = Date.now() + FOLLOW_DELAY_MS;
    },
  };
}
