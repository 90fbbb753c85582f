import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import InlineGroup from '../../components/InlineGroup';
import KeyPickerButton from '../../components/KeyPickerButton';
import SegmentedControl from '../../components/SegmentedControl';
import { KEY_TYPE_OPTIONS } from '../../constants/progressions';
import { useSettings } from '../../contexts/SettingsContext';
import { listScaleRootNames } from '../../lib/theory/scales';

/** One row with the tonic and the type of a SpelledKey, followed by `children`. */
export default function ProgressionKeyPicker({ spelledKey, onChangeRoot, onChangeType, children }) {
  const { enharmonicDefault } = useSettings();
  const { rootName, scale, keyType } = spelledKey;
  const noteNames = useMemo(() => listScaleRootNames(scale, enharmonicDefault), [scale, enharmonicDefault]);
  return (
    <InlineGroup style={styles.row}>
      <KeyPickerButton rootName={rootName} noteNames={noteNames} onChange={onChangeRoot} />
      <SegmentedControl
        label="Key type"
        options={KEY_TYPE_OPTIONS}
        value={keyType}
        onChange={onChangeType}
        style={styles.keyType}
      />
      {children}
    </InlineGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  keyType: { flexGrow: 1 },
});
