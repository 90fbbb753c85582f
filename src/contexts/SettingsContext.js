import { createContext, useContext, useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '../constants/colors';
import { useStores, useStoreSnapshot, useValuesUpdater } from './StoresContext';

const SettingsContext = createContext(null);
// Separate from the settings, so that only a change of appearance re-renders every themed component.
export const ColorsContext = createContext(DARK_COLORS);

/** Renders its children once the settings are loaded, so that no screen shows the defaults first. */
export function SettingsProvider({ children }) {
  const { value: settings, isLoaded } = useStoreSnapshot(useStores().settings);
  const { appearance } = settings;
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // Applies the appearance to native views, such as the keyboard and the share sheet.
  useEffect(
    () => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    [appearance],
  );

  return (
    <SettingsContext value={settings}>
      <ColorsContext value={scheme === 'light' ? LIGHT_COLORS : DARK_COLORS}>
        {isLoaded && children}
      </ColorsContext>
    </SettingsContext>
  );
}

export function useSettings() {
  return useContext(SettingsContext);
}

/** Returns `updateSettings(changes)`, which saves at once. */
export function useUpdateSettings() {
  return useValuesUpdater(useStores().settings);
}
