import { View } from 'react-native';

import AppText from '../../components/AppText';
import NumberStepper from '../../components/NumberStepper';
import SettingRow from '../../components/SettingRow';
import Sheet from '../../components/Sheet';
import SwitchRow from '../../components/SwitchRow';
import Touchable from '../../components/Touchable';
import { MAX_METRONOME_BPM, MIN_METRONOME_BPM } from '../../constants/limits';
import { MAX_RAMP_MEASURE_COUNT, MAX_RAMP_STEP_BPM } from '../../constants/metronome';
import { clampBpm } from '../../lib/metronome/tempo';

const COARSE_STEP_BPM = 10;

function CoarseStepButton({ label, bpm, direction, onChange }) {
  const newBpm = clampBpm(bpm + direction * COARSE_STEP_BPM);
  return (
    <Touchable
      label={`${direction > 0 ? 'Increase' : 'Decrease'} ${label} by ${COARSE_STEP_BPM}`}
      isDisabled={newBpm === bpm}
      onPress={() => onChange(newBpm)}
    >
      <AppText variant="control" color="accent" isCentered>
        {`${direction > 0 ? '+' : '−'}${COARSE_STEP_BPM}`}
      </AppText>
    </Touchable>
  );
}

function RampTempoRow({ title, label, bpm, onChange }) {
  return (
    <SettingRow title={title} description="BPM">
      <CoarseStepButton label={label} bpm={bpm} direction={-1} onChange={onChange} />
      <NumberStepper
        label={label}
        value={bpm}
        min={MIN_METRONOME_BPM}
        max={MAX_METRONOME_BPM}
        onChange={onChange}
      />
      <CoarseStepButton label={label} bpm={bpm} direction={1} onChange={onChange} />
    </SettingRow>
  );
}

/** Edits the tempo ramp, which guitarists know as a speed trainer. */
export default function SpeedTrainerSheet({ setup, onChange, onClose }) {
  return (
    <Sheet title="Speed trainer" onClose={onClose}>
      <View>
        <SwitchRow
          title="Tempo ramp"
          description="Moves step by step to the target tempo, then stays there"
          value={setup.isRampEnabled}
          onChange={(isEnabled) => onChange('isRampEnabled', isEnabled)}
        />
        <RampTempoRow
          title="Start"
          label="start tempo"
          bpm={setup.bpm}
          onChange={(bpm) => onChange('bpm', bpm)}
        />
        <RampTempoRow
          title="Target"
          label="target tempo"
          bpm={setup.rampTargetBpm}
          onChange={(bpm) => onChange('rampTargetBpm', bpm)}
        />
        <SettingRow title="Step" description="BPM">
          <NumberStepper
            label="tempo step"
            value={setup.rampStepBpm}
            min={1}
            max={MAX_RAMP_STEP_BPM}
            onChange={(stepBpm) => onChange('rampStepBpm', stepBpm)}
          />
        </SettingRow>
        <SettingRow title="Change every" description="Measures">
          <NumberStepper
            label="measures per step"
            value={setup.rampMeasureCount}
            min={1}
            max={MAX_RAMP_MEASURE_COUNT}
            onChange={(measureCount) => onChange('rampMeasureCount', measureCount)}
          />
        </SettingRow>
      </View>
    </Sheet>
  );
}
