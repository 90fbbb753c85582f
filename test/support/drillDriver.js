import { screen } from '@testing-library/react-native';

import { decodeStoredText } from '../../src/lib/storage/formats';
import { getStorageKey, STORE_FORMATS } from '../../src/lib/storage/stores';
import { openTool, pressButton } from './appDriver';

/** Starts a drill with `setup` merged into its default setup, and returns the services. */
export async function startDrill(toolTitle, setup = {}, launchOptions = {}) {
  const services = await openTool(toolTitle, {
    storedValues: { noteDrillSetup: setup, triadDrillSetup: setup },
    ...launchOptions,
  });
  await pressButton('Start');
  return services;
}

export const getPromptText = () => screen.getByRole('heading', { name: /string/ }).props['aria-label'];

/** Returns the stored sessions that would pass validation at the next launch. */
export function readStoredSessions({ keyValueStore }) {
  const text = keyValueStore.entries.get(getStorageKey('practiceSessions')) ?? null;
  return decodeStoredText(text, STORE_FORMATS.practiceSessions).value;
}
