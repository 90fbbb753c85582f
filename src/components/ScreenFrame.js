import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills the screen inside the side and bottom safe areas. The header covers the top, and a tab bar the bottom. */
export default function ScreenFrame({ style, children }) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const margins = {
    marginLeft: insets.left,
    marginRight: insets.right,
    marginBottom: hasTabBar ? 0 : insets.bottom,
  };
  return <View style={[styles.frame, margins, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
