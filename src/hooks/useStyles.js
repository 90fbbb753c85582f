import { StyleSheet } from 'react-native';

import { useColors } from './useColors';

const styleSheetCaches = { dark: new WeakMap(), light: new WeakMap() };

/** Returns the styles of a module-level `createStyles(colors)`, which runs once per palette. */
export function useStyles(createStyles) {
  return getStyleSheet(createStyles, useColors());
}

function getStyleSheet(createStyles, colors) {
  const cache = colors.isDark ? styleSheetCaches.dark : styleSheetCaches.light;
  if (!cache.has(createStyles)) cache.set(createStyles, StyleSheet.create(createStyles(colors)));
  return cache.get(createStyles);
}
