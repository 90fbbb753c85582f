import { StyleSheet } from 'react-native';

import IconButton from '../../components/IconButton';
import InlineGroup from '../../components/InlineGroup';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/layout';
import { MAX_METRONOME_BPM, MIN_METRONOME_BPM } from '../../constants/limits';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import TempoDial from './TempoDial';

const MIN_DIAL_SIZE = 120;
const BUTTONS_WIDTH = 2 * (MIN_TOUCH_SIZE + SPACE.sm);

/** The dial between its − and + buttons, as large as the available space allows. */
export default function TempoControl({ bpm, onChange }) {
  const [{ width, height }, handleLayout] = useMeasuredSize({ width: 300, height: 200 });
  const dialSize = Math.max(MIN_DIAL_SIZE, Math.min(width - BUTTONS_WIDTH, height));
  return (
    <InlineGroup onLayout={handleLayout} style={styles.row}>
      <IconButton
        icon="remove"
        label="Decrease tempo"
        isTinted
        isDisabled={bpm <= MIN_METRONOME_BPM}
        onPress={() => onChange(bpm - 1)}
      />
      <TempoDial size={dialSize} bpm={bpm} onChange={onChange} />
      <IconButton
        icon="add"
        label="Increase tempo"
        isTinted
        isDisabled={bpm >= MAX_METRONOME_BPM}
        onPress={() => onChange(bpm + 1)}
      />
    </InlineGroup>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, justifyContent: 'center' },
});
