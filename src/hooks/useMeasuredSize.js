import { useCallback, useState } from 'react';

/** Returns `[size, handleLayout]`. `size` is `initialSize` until the view reports its layout. */
export function useMeasuredSize(initialSize) {
  const [size, setSize] = useState(initialSize);
  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    const [width, height] = [Math.floor(layout.width), Math.floor(layout.height)];
    // A view on an inactive screen can report an empty layout.
    if (width === 0) return;
    setSize((current) =>
      current.width === width && current.height === height ? current : { width, height },
    );
  }, []);
  return [size, handleLayout];
}
