import { CUSTOM_TUNING_NAME, TUNING_PRESETS } from '../constants/tunings';
import { useSettings, useUpdateSettings } from '../contexts/SettingsContext';
import { spellTuning } from '../lib/guitar/tunings';
import PickerSheet from './PickerSheet';

/** Changes the tuning in Settings. */
export default function TuningPickerSheet({ onClose }) {
  const { tuningName, tuningPitches, customTuningPitches, enharmonicDefault } = useSettings();
  const updateSettings = useUpdateSettings();
  const tunings = [
    ...TUNING_PRESETS,
    { group: 'Your own', name: CUSTOM_TUNING_NAME, pitches: customTuningPitches ?? tuningPitches },
  ];
  const options = tunings.map(({ group, name, pitches }) => {
    const noteNames = spellTuning(pitches, enharmonicDefault);
    return {
      value: name,
      label: name,
      description: noteNames.join(' '),
      keywords: noteNames.join(''),
      group,
    };
  });

  function selectTuning(name) {
    updateSettings({
      tuningName: name,
      tuningPitches: tunings.find((tuning) => tuning.name === name).pitches,
    });
  }

  return (
    <PickerSheet
      title="Tuning"
      searchLabel="Search tunings"
      options={options}
      value={tuningName}
      onChange={selectTuning}
      onClose={onClose}
    />
  );
}
