import { useServices } from '../../contexts/ServicesContext';
import { useSettings, useUpdateSettings } from '../../contexts/SettingsContext';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useStoredValues } from '../../hooks/useStoredValues';

/** Returns the stored MetronomeSetup. `changeSetup(fieldName, value)` saves it and updates the running metronome. */
export function useMetronomeSetup() {
  const { metronome } = useServices();
  const { lastBpm, lastBeatsPerMeasure } = useSettings();
  const updateSettings = useUpdateSettings();
  const { values, isLoaded, updateValues } = useStoredValues('metronomeSetup');

  const changeSetup = useStableCallback((fieldName, value) => {
    if (fieldName === 'bpm') updateSettings({ lastBpm: value });
    else if (fieldName === 'beatsPerMeasure') updateSettings({ lastBeatsPerMeasure: value });
    else updateValues({ [fieldName]: value });
    metronome.updateSetup({ [fieldName]: value });
  });

  return { setup: { ...values, bpm: lastBpm, beatsPerMeasure: lastBeatsPerMeasure }, isLoaded, changeSetup };
}
