import { View } from 'react-native';

import NumberStepper from '../../components/NumberStepper';
import SettingRow from '../../components/SettingRow';
import Sheet from '../../components/Sheet';
import SwitchRow from '../../components/SwitchRow';
import TempoStepper from '../../components/TempoStepper';
import { MAX_METRONOME_BPM, MIN_METRONOME_BPM } from '../../constants/limits';
import { MAX_RAMP_MEASURE_COUNT, MAX_RAMP_STEP_BPM } from '../../constants/metronome';

function RampTempoRow({ title, ...stepperProps }) {
  return (
    <SettingRow title={title}>
      <TempoStepper min={MIN_METRONOME_BPM} max={MAX_METRONOME_BPM} {...stepperProps} />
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
        <SettingRow title="Step">
          <NumberStepper
            label="tempo step"
            unit="BPM"
            value={setup.rampStepBpm}
            min={1}
            max={MAX_RAMP_STEP_BPM}
            onChange={(stepBpm) => onChange('rampStepBpm', stepBpm)}
          />
        </SettingRow>
        <SettingRow title="Measures per step">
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
