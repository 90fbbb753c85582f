import { useEffect } from 'react';
import {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';

import { useStableCallback } from '../../hooks/useStableCallback';
import { getScrollXForRange } from './geometry';

const NUT_RANGE = { startFret: 0, endFret: 1 };

/** Tracks the neck's scroll offset without rendering, and scrolls `focusRange` into view when it changes. */
export function useNeckScroll(geometry, focusRange) {
  const scrollViewRef = useAnimatedRef();
  const scrollX = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));

  const scrollToRange = useStableCallback((range, animated) => {
    scrollViewRef.current?.scrollTo({ x: getScrollXForRange(geometry, range, scrollX.get()), animated });
  });
  // A left-handed neck has its nut at the far end of the content, so even the initial position needs a scroll.
  const resetScroll = useStableCallback(() => scrollToRange(focusRange ?? NUT_RANGE, false));
  useEffect(() => resetScroll(), [geometry, resetScroll]);

  const { startFret, endFret } = focusRange ?? {};
  useEffect(() => {
    // Open strings are always visible.
    if (endFret > 0) scrollToRange({ startFret, endFret }, !isMotionReduced);
  }, [startFret, endFret, isMotionReduced, scrollToRange]);

  return { scrollViewRef, scrollX, handleScroll, resetScroll };
}
