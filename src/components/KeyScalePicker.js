import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '../contexts/SettingsContext';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { replaceItem } from '../lib/collections';
import { parseNoteName } from '../lib/theory/notes';
import { chooseScaleRootName, listScaleRootNames } from '../lib/theory/scales';
import InlineGroup from './InlineGroup';
import KeyPickerButton from './KeyPickerButton';
import RootPicker from './RootPicker';
import ScalePickerButton from './ScalePickerButton';

/** Edits a RootedScale. It takes one row in a short window, which leaves space for a fretboard. */
function KeyScalePicker({ value: { rootName, scale }, onChange }) {
  const { enharmonicDefault } = useSettings();
  const { isTall } = useWindowLayout();
  const rootPitchClass = parseNoteName(rootName);
  const defaultNames = useMemo(
    () => listScaleRootNames(scale, enharmonicDefault),
    [scale, enharmonicDefault],
  );
  const rootProps = {
    noteNames: replaceItem(defaultNames, rootPitchClass, rootName),
    onChange: (pitchClass) => onChange({ rootName: defaultNames[pitchClass], scale }),
  };

  function selectScale(nextScale) {
    onChange({
      rootName: chooseScaleRootName(rootPitchClass, nextScale, enharmonicDefault),
      scale: nextScale,
    });
  }

  return (
    <>
      {isTall && <RootPicker label="Key" isCompact value={rootPitchClass} {...rootProps} />}
      <InlineGroup>
        {!isTall && <KeyPickerButton rootName={rootName} {...rootProps} />}
        <ScalePickerButton scale={scale} onChange={selectScale} style={styles.scaleButton} />
      </InlineGroup>
    </>
  );
}

export default memo(KeyScalePicker);

const styles = StyleSheet.create({
  scaleButton: { flex: 1 },
});
