import { useCallback, useMemo, useState } from 'react';

import { useSettings } from '../contexts/SettingsContext';
import { parseNoteName } from '../lib/theory/notes';
import { chooseScaleRootName, findScale, getScaleById } from '../lib/theory/scales';
import { useStoredValues } from './useStoredValues';

/**
 * `useStoredValues` for a store that has `rootPitchClass` and `scaleId`, which it also returns as a RootedScale.
 * The root's spelling is not stored, so each visit starts from the enharmonic setting.
 */
export function useStoredScale(storeName) {
  const { enharmonicDefault } = useSettings();
  const { values, isLoaded, updateValues } = useStoredValues(storeName);
  const { rootPitchClass, scaleId } = values;
  const [selectedRootName, setSelectedRootName] = useState('');

  const rootedScale = useMemo(() => {
    const scale = getScaleById(scaleId) ?? findScale('major');
    const rootName =
      parseNoteName(selectedRootName) === rootPitchClass
        ? selectedRootName
        : chooseScaleRootName(rootPitchClass, scale, enharmonicDefault);
    return { rootName, scale };
  }, [rootPitchClass, scaleId, selectedRootName, enharmonicDefault]);

  const setRootedScale = useCallback(
    ({ rootName, scale }) => {
      setSelectedRootName(rootName);
      updateValues({ rootPitchClass: parseNoteName(rootName), scaleId: scale.id });
    },
    [updateValues],
  );

  return { values, isLoaded, updateValues, rootedScale, setRootedScale };
}
