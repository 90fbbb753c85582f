import { View } from 'react-native';

import { RADIUS, SPACE } from '../constants/layout';
import { useStyles } from '../hooks/useStyles';

export default function Card({ style, ...viewProps }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

/** The fill and border of a card, for controls that look like one. */
export function createCardStyle(colors, borderRadius) {
  return { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border, borderRadius };
}

const createStyles = (colors) => ({
  card: { ...createCardStyle(colors, RADIUS.card), padding: SPACE.md, gap: SPACE.sm },
});
