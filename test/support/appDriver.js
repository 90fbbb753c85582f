// Drives the whole app as a user does: through its real navigation, by role and label.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import App from '../../App';
import { encodeStoredText } from '../../src/lib/storage/formats';
import { getStorageKey, STORE_FORMATS } from '../../src/lib/storage/stores';
import { createTestServices } from '../fakes/testServices';

const PORTRAIT_WINDOW = { width: 390, height: 844 };

/** Advances the fake timers, and runs the promises and renders that result. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the app at Home and returns its services.
 * `storedValues` maps a store name to its initial value. Other options replace adapters.
 */
export async function launchApp({
  storedValues = {},
  windowSize = PORTRAIT_WINDOW,
  ...adapterOverrides
} = {}) {
  const services = createTestServices(adapterOverrides);
  for (const [storeName, value] of Object.entries(storedValues)) {
    services.keyValueStore.entries.set(
      getStorageKey(storeName),
      encodeStoredText(value, STORE_FORMATS[storeName]),
    );
  }
  Dimensions.set({ window: { ...windowSize, scale: 3, fontScale: 1 } });
  render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Unmounts the app and launches it again, keeping only the stored data. */
export async function relaunchApp({ keyValueStore }) {
  screen.unmount();
  await advanceTime();
  return launchApp({ keyValueStore });
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export const pressButton = (name) => pressControl('button', name);
export const selectOption = (name) => pressControl('radio', name);
export const toggleCheckbox = (name) => pressControl('checkbox', name);
export const selectTab = (name) => pressControl('tab', name);
export const toggleSwitch = (name) => pressControl('switch', name);

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Returns the pattern that matches the label of a Fretboard cell. */
export function getCellLabelPattern(string, fret) {
  return new RegExp(`^String ${string}, ${fret === 0 ? 'open' : `fret ${fret}`}(,|$)`);
}

export async function pressFret(string, fret) {
  fireEvent.press(screen.getByLabelText(getCellLabelPattern(string, fret)));
  await advanceTime();
}

/** Presses a Fretboard cell for each sounding string of `frets`, low E first. */
export async function pressFrets(frets) {
  for (const [stringIndex, fret] of frets.entries()) {
    if (fret !== null) await pressFret(6 - stringIndex, fret);
  }
}

/** Emits the event that the native stack sends when the user goes back from the top screen. */
export async function goBack() {
  const stack = screen.UNSAFE_getByType('RNSScreenStack');
  const screens = stack.findAll((node) => node.type === 'RNSScreen', { deep: false });
  const { preventNativeDismiss, onNativeDismissCancelled, onDismissed } = screens.at(-1).props;
  const emitEvent = preventNativeDismiss ? onNativeDismissCancelled : onDismissed;
  act(() => emitEvent({ nativeEvent: { dismissCount: 1 } }));
  await advanceTime();
}

/** Launches the app, opens a tool from Home, and selects one of its tabs if `tabName` is given. */
export async function openTool(toolTitle, { tabName, ...launchOptions } = {}) {
  const services = await launchApp(launchOptions);
  await pressButton(toolTitle);
  if (tabName) await selectTab(tabName);
  return services;
}
