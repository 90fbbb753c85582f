import { View } from 'react-native';

import { RADIUS } from '../constants/layout';
import { useStyles } from '../hooks/useStyles';
import { PITCH_CLASSES } from '../lib/theory/notes';
import AppText from './AppText';
import { createCardStyle } from './Card';
import Touchable from './Touchable';

/** The twelve notes in two rows. `noteNames` is indexed by pitch class. */
export default function NoteKeypad({
  label,
  noteNames,
  selectedPitchClasses,
  onPressNote,
  keyRole = 'checkbox',
}) {
  const styles = useStyles(createStyles);
  return (
    <View role={keyRole === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.keypad}>
      {PITCH_CLASSES.map((pitchClass) => {
        const isSelected = selectedPitchClasses.includes(pitchClass);
        return (
          <Touchable
            key={pitchClass}
            role={keyRole}
            label={`${label} ${noteNames[pitchClass]}`}
            aria-checked={isSelected}
            onPress={() => onPressNote(pitchClass)}
            style={[styles.key, isSelected && styles.selected]}
          >
            <AppText variant="chip" color={isSelected ? 'onFill' : 'secondary'} isCentered>
              {noteNames[pitchClass].replace('/', '\n')}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) => ({
  keypad: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  key: { ...createCardStyle(colors, RADIUS.row), minWidth: '15%', flexBasis: '15%', flexGrow: 1 },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
});
