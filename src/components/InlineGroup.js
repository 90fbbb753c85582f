import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/layout';

/** Lays out its children in a row, vertically centered. */
export default function InlineGroup({ style, ...viewProps }) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
