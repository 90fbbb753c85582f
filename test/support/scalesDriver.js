// Operates the controls that the scale and progression tools share.
import { fireEvent, screen } from '@testing-library/react-native';

import Fretboard from '../../src/components/fretboard/Fretboard';
import { advanceTime, pressButton, selectOption, typeText } from './appDriver';

export async function selectScale(name) {
  await pressButton(/^Scale: /);
  await typeText('Search scales', name);
  await selectOption(name);
}

/** Adds the default scale, triad or chord on `rootName` to Scale Sharing. `kind` is capitalized. */
export async function addComparisonItem(kind, rootName) {
  await pressButton('Add');
  await selectOption(kind);
  await selectOption(`Root ${rootName}`);
  await pressButton(/^Show /);
}

/** Completes an open NameSheet with the keyboard's return key. */
export async function submitName(name) {
  await typeText('Name', name);
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await advanceTime();
}

/** Returns the FretMarker drawn at a position of the newest fretboard, or undefined. */
export function getMarker(string, fret) {
  const { markers } = screen.UNSAFE_getAllByType(Fretboard.type).at(-1).props;
  return markers.find((marker) => marker.string === string && marker.fret === fret);
}
