import { useWindowDimensions } from 'react-native';

import { TALL_WINDOW_HEIGHT } from '../constants/layout';

export function useWindowLayout() {
  const { width, height } = useWindowDimensions();
  return { isLandscape: width > height, isTall: height >= TALL_WINDOW_HEIGHT };
}
