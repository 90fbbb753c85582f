import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import NumberStepper from './NumberStepper';
import Touchable from './Touchable';

const COARSE_STEP_BPM = 10;

/** Sets a tempo in steps of 1 and of 10 BPM. The buttons are labelled like "Increase <label> by 10". */
export default function TempoStepper({ label = 'tempo', bpm, min, max, onChange }) {
  const renderCoarseButton = (verb, sign, targetBpm) => (
    <Touchable
      label={`${verb} ${label} by ${COARSE_STEP_BPM}`}
      isDisabled={targetBpm === bpm}
      onPress={() => onChange(targetBpm)}
    >
      <AppText variant="control" color="accent" isCentered>
        {sign + COARSE_STEP_BPM}
      </AppText>
    </Touchable>
  );
  return (
    <View style={styles.stepper}>
      {renderCoarseButton('Decrease', '−', Math.max(min, bpm - COARSE_STEP_BPM))}
      <NumberStepper label={label} value={bpm} unit="BPM" min={min} max={max} onChange={onChange} />
      {renderCoarseButton('Increase', '+', Math.min(max, bpm + COARSE_STEP_BPM))}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
