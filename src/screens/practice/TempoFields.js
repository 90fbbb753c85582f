import { View } from 'react-native';

import NumberStepper from '../../components/NumberStepper';
import SettingRow from '../../components/SettingRow';
import TempoStepper from '../../components/TempoStepper';
import { MAX_DRILL_BPM, MIN_DRILL_BPM } from '../../constants/limits';
import { MAX_BEATS_PER_PROMPT } from '../../constants/practice';
import { convertBeatsToSec } from '../../lib/audio/beats';

export default function TempoFields({ setup: { bpm, beatsPerPrompt }, onChange }) {
  const intervalSec = Number(convertBeatsToSec(beatsPerPrompt, bpm).toFixed(2));
  return (
    <View>
      <SettingRow title="Tempo">
        <TempoStepper
          bpm={bpm}
          min={MIN_DRILL_BPM}
          max={MAX_DRILL_BPM}
          onChange={(value) => onChange({ bpm: value })}
        />
      </SettingRow>
      <SettingRow title="Beats per prompt" description={`A new prompt every ${intervalSec} s`}>
        <NumberStepper
          label="beats per prompt"
          value={beatsPerPrompt}
          min={1}
          max={MAX_BEATS_PER_PROMPT}
          onChange={(value) => onChange({ beatsPerPrompt: value })}
        />
      </SettingRow>
    </View>
  );
}
