import { Children, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
// Unlike React Native's own ScrollView, this one also scrolls inside a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACE } from '../constants/layout';
import { useStableCallback } from '../hooks/useStableCallback';

/** A horizontal list that extends over its parent's padding and centers the child at `selectedIndex`. */
export default function ScrollingRow({ selectedIndex, children, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const childLayoutsRef = useRef([]);
  const viewportWidthRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  const centerSelection = useStableCallback((animated) => {
    const layout = childLayoutsRef.current[selectedIndex];
    if (!layout || viewportWidthRef.current === 0) return;
    const x = Math.max(0, layout.x + (layout.width - viewportWidthRef.current) / 2);
    scrollViewRef.current?.scrollTo({ x, animated });
  });

  useEffect(() => centerSelection(!isMotionReduced), [selectedIndex, isMotionReduced, centerSelection]);

  function handleViewportLayout({ nativeEvent }) {
    viewportWidthRef.current = nativeEvent.layout.width;
    centerSelection(false);
  }

  function handleChildLayout(index, { nativeEvent }) {
    childLayoutsRef.current[index] = nativeEvent.layout;
    if (index === selectedIndex) centerSelection(false);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={handleViewportLayout}
      style={styles.viewport}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    >
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} onLayout={(event) => handleChildLayout(index, event)}>
          {child}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.md },
  content: { paddingHorizontal: SPACE.md, gap: SPACE.sm },
});
