import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** The part of the thread that stays visible above the latest answer: about one short question. */
const CONTEXT_HEIGHT = 64;

/** Scrolls to the start of the latest answer, or as far towards it as the thread allows. */
export function useThreadScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const isFollowingRef = useRef(true);
  const latestOffsetRef = useRef(0);

  function scrollToLatest() {
    if (isFollowingRef.current) {
      scrollRef.current?.scrollTo({ y: latestOffsetRef.current, animated: false });
    }
  }

  return {
    scrollRef,
    scrollToLatest,
    setIsFollowing: (isFollowing: boolean) => void (isFollowingRef.current = isFollowing),
    /** For `onLayout` of the view that holds everything above the latest answer. */
    measureEarlierContent({ nativeEvent: { layout } }: LayoutChangeEvent) {
      latestOffsetRef.current = Math.max(0, layout.y + layout.height - CONTEXT_HEIGHT);
      scrollToLatest();
    },
  };
}
