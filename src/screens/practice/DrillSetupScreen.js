import { useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import InlineGroup from '../../components/InlineGroup';
import InlineMessage from '../../components/InlineMessage';
import NameSheet from '../../components/NameSheet';
import PickerButton from '../../components/PickerButton';
import SegmentedControl from '../../components/SegmentedControl';
import ToolLayout from '../../components/ToolLayout';
import { SPACE } from '../../constants/layout';
import { DRILL_KINDS, DRILL_MODE_LABELS } from '../../constants/practice';
import { useSettings } from '../../contexts/SettingsContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useCollection } from '../../hooks/useCollection';
import { useStoredValues } from '../../hooks/useStoredValues';
import {
  describeSetupError,
  findLevel,
  matchesFields,
  pickSetupFields,
  resolveSetup,
} from '../../lib/practice/setups';
import PresetSheet from './PresetSheet';
import SelectionFields from './SelectionFields';
import TempoFields from './TempoFields';

/** The setup of Note Practice and of Triad Practice. Route params: `{ kind }`. */
export default function DrillSetupScreen({ navigation, route }) {
  const { kind } = route.params;
  const { setupStoreName, modeDescriptions, levels } = DRILL_KINDS[kind];
  const settings = useSettings();
  const showToast = useShowToast();
  const { values, isLoaded, updateValues: updateSetup } = useStoredValues(setupStoreName);
  const { records, saveRecord, deleteRecord } = useCollection('practicePresets');
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  const setup = useMemo(
    () => resolveSetup(kind, values, settings.enharmonicDefault),
    [kind, values, settings.enharmonicDefault],
  );
  const errorMessage = useMemo(() => describeSetupError(setup, settings), [setup, settings]);
  const presets = records.filter((record) => record.kind === kind).reverse();
  const preset = presets.find((record) => matchesFields(setup, pickSetupFields(record)));
  const level = findLevel(setup);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon="stats-chart-outline"
          label="History"
          onPress={() => navigation.navigate('PracticeHistory')}
        />
      ),
    });
  }, [navigation]);

  async function savePreset(name) {
    if (await saveRecord({ kind, name, ...pickSetupFields(setup) })) showToast('Preset saved.');
  }

  function startDrill() {
    navigation.navigate('Drill', { setup, presetId: (preset ?? level)?.id ?? null });
  }

  const footer = (
    <View style={styles.footer}>
      {errorMessage && <InlineMessage severity="warning">{errorMessage}</InlineMessage>}
      <InlineGroup>
        <Button
          title="Save preset"
          variant="secondary"
          isDisabled={errorMessage !== null}
          onPress={() => setSheetName('name')}
        />
        <Button
          title="Start"
          icon="play"
          isFlexible
          isDisabled={errorMessage !== null}
          onPress={startDrill}
        />
      </InlineGroup>
    </View>
  );

  if (!isLoaded) return null;
  return (
    <>
      <ToolLayout footer={footer}>
        <PickerButton
          label={preset ? 'Preset' : 'Level'}
          valueText={preset?.name ?? (level ? `${level.number}. ${level.name}` : 'Custom')}
          onPress={() => setSheetName('presets')}
        />
        <SegmentedControl
          label="Mode"
          options={Object.keys(modeDescriptions).map((mode) => ({
            value: mode,
            label: DRILL_MODE_LABELS[mode],
          }))}
          value={setup.mode}
          onChange={(mode) => updateSetup({ mode })}
        />
        <AppText variant="caption" color="secondary">
          {modeDescriptions[setup.mode]}
        </AppText>
        {setup.mode === 'timed' && <TempoFields setup={setup} onChange={updateSetup} />}
        <SelectionFields setup={setup} onChange={updateSetup} />
      </ToolLayout>
      {sheetName === 'presets' && (
        <PresetSheet
          presets={presets}
          levels={levels}
          selectedLevel={level}
          onSelect={updateSetup}
          onDelete={deleteRecord}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'name' && <NameSheet title="Save preset" onSave={savePreset} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: SPACE.xs },
});
