import { StyleSheet, View } from 'react-native';

import FilterChip from '../../components/FilterChip';
import TempoStepper from '../../components/TempoStepper';
import { MAX_LOOP_BPM, MIN_LOOP_BPM } from '../../constants/progressions';

/** The tempo and the click of the result of `useProgressionLoop`. */
export default function LoopSettings({ loop, onChangeBpm }) {
  return (
    <View style={styles.row}>
      <TempoStepper bpm={loop.bpm} min={MIN_LOOP_BPM} max={MAX_LOOP_BPM} onChange={onChangeBpm} />
      <FilterChip
        role="checkbox"
        title="Click"
        isSelected={loop.hasClick}
        onPress={() => loop.setHasClick(!loop.hasClick)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
