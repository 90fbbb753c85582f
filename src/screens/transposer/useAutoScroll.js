import { useEffect, useRef, useState } from 'react';

// A longer gap between frames means that the app was in the background, which must not skip lines.
const MAX_FRAME_DURATION_MS = 100;
// A reported offset this far from the requested one comes from the user, and not from event latency.
const USER_SCROLL_THRESHOLD = 24;

/**
 * Scrolls a list at a constant speed without rendering. The user can drag it meanwhile. It stops at the end.
 * Spread `scrollProps` onto a SheetView.
 */
export function useAutoScroll(pointsPerSec) {
  const [isScrolling, setIsScrolling] = useState(false);
  const listRef = useRef(null);
  const metricsRef = useRef({ offset: 0, contentHeight: Infinity, viewportHeight: 0, isDragging: false });
  const updateMetrics = (changes) => Object.assign(metricsRef.current, changes);

  useEffect(() => {
    if (!isScrolling) return undefined;
    const metrics = metricsRef.current;
    const isAtEnd = () => metrics.offset >= metrics.contentHeight - metrics.viewportHeight - 1;
    if (isAtEnd()) metrics.offset = 0;
    let previousTimeMs = null;
    let frameId = requestAnimationFrame(advanceFrame);

    function advanceFrame(timeMs) {
      const elapsedMs = Math.min(timeMs - (previousTimeMs ?? timeMs), MAX_FRAME_DURATION_MS);
      previousTimeMs = timeMs;
      if (!metrics.isDragging) {
        metrics.offset += (pointsPerSec * elapsedMs) / 1000;
        listRef.current?.scrollToOffset({ offset: metrics.offset, animated: false });
      }
      if (isAtEnd()) setIsScrolling(false);
      else frameId = requestAnimationFrame(advanceFrame);
    }
    return () => cancelAnimationFrame(frameId);
  }, [isScrolling, pointsPerSec]);

  function handleScroll({ nativeEvent: { contentOffset } }) {
    const { offset, isDragging } = metricsRef.current;
    if (!isScrolling || isDragging || Math.abs(contentOffset.y - offset) > USER_SCROLL_THRESHOLD) {
      updateMetrics({ offset: Math.max(0, contentOffset.y) });
    }
  }

  return {
    isScrolling,
    toggleScrolling: () => setIsScrolling(!isScrolling),
    scrollProps: {
      ref: listRef,
      onScroll: handleScroll,
      onScrollBeginDrag: () => updateMetrics({ isDragging: true }),
      onScrollEndDrag: () => updateMetrics({ isDragging: false }),
      onContentSizeChange: (width, contentHeight) => updateMetrics({ contentHeight }),
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
    },
  };
}
