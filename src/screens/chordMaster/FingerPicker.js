import { View } from 'react-native';

import AppText from '../../components/AppText';
import { createCardStyle } from '../../components/Card';
import Touchable from '../../components/Touchable';
import { RADIUS, SPACE } from '../../constants/layout';
import { useSettings } from '../../contexts/SettingsContext';
import { useStyles } from '../../hooks/useStyles';
import { getStringNumber } from '../../lib/guitar/strings';
import { spellTuning } from '../../lib/guitar/tunings';

/** One button per string, in the order of a chord diagram. A press advances that string's finger. */
export default function FingerPicker({ draft, onCycle }) {
  const styles = useStyles(createStyles);
  const { leftHanded, enharmonicDefault } = useSettings();
  return (
    <View style={[styles.row, leftHanded && styles.mirrored]}>
      {spellTuning(draft.tuningPitches, enharmonicDefault).map((stringName, stringIndex) => (
        <Touchable
          key={stringIndex}
          label={`Finger on string ${getStringNumber(stringIndex)}: ${draft.fingers[stringIndex] ?? 'none'}`}
          isDisabled={!draft.frets[stringIndex]}
          onPress={() => onCycle(stringIndex)}
          style={styles.button}
        >
          <AppText variant="caption" color="muted">
            {stringName}
          </AppText>
          <AppText variant="number">{draft.fingers[stringIndex] ?? '–'}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = (colors) => ({
  row: { flexDirection: 'row', gap: SPACE.xs },
  mirrored: { flexDirection: 'row-reverse' },
  button: {
    ...createCardStyle(colors, RADIUS.row),
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACE.xs,
  },
});
