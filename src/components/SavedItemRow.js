import { View } from 'react-native';

import { RADIUS, SPACE } from '../constants/layout';
import { useStyles } from '../hooks/useStyles';
import AppText from './AppText';
import { createCardStyle } from './Card';
import DeleteButton from './DeleteButton';
import Touchable from './Touchable';

/** A saved item, with buttons labelled "Open <name>" and "Delete <name>". `children` are more IconButtons. */
export default function SavedItemRow({ name, description, onOpen, onDelete, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <Touchable label={`Open ${name}`} accessibilityHint={description} onPress={onOpen} style={styles.text}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={2}>
          {description}
        </AppText>
      </Touchable>
      {children}
      <DeleteButton itemName={name} onDelete={onDelete} />
    </View>
  );
}

const createStyles = (colors) => ({
  row: {
    ...createCardStyle(colors, RADIUS.row),
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.xs,
    marginBottom: SPACE.sm,
  },
  text: { flex: 1, gap: 2, padding: 12 },
});
